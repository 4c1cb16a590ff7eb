title: {fr: Œufs au silsi, en: Eggs in silsi}
aliases: [silsi, egg silsi]
summary:
  fr: Œufs brouillés dans la sauce tomate au berbéré, pour le matin ou un dîner vite fait.
  en: Eggs scrambled into tomato and berbere sauce, for the morning or a quick supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
goes_with: [et-shai]
starch: {side: et-dabo, dish: {fr: Œufs au silsi, en: Eggs in silsi}, alternatives: [et-injera-achetee]}
art: {vessel: skillet, plating: beside, base: baguette, sauce: minced orange red}
ingredients:
  - 2 red_onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 1 tbsp berbere
  - 3 tbsp tomato_paste
  - 200 ml water
  - 7 egg
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Laissez confire les oignons dans l’huile 8 min à feu moyen.
    en: Let the onions cook down in the oil over medium heat for 8 min.
  - fr: Délayez-y le berbéré et le concentré de tomate avec l’eau, salez et laissez réduire 8 min en sauce sombre.
    en: Stir in the berbere, tomato purée and water, season and reduce for 8 min to a dark sauce.
  - fr: Cassez les œufs dedans, attendez 1 min, puis brouillez-les 3 min en gros morceaux.
    en: Crack in the eggs, wait 1 min, then scramble into large curds for 3 min.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
