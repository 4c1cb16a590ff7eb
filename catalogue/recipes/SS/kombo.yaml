title: {fr: Combo, en: Combo}
aliases: [kombo]
summary:
  fr: Épinards, bœuf et tomate épaissis à la pâte d’arachide, un ragoût familial servi avec du riz.
  en: Spinach, beef and tomato thickened with peanut butter, a family stew served with rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Combo, en: Combo}, alternatives: [sd-kisra, ss-asida]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy khaki orange, toppings: [meat]}
ingredients:
  - 350 g beef | en cubes | cubed
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 500 g spinach | émincés | shredded
  - 100 g peanut_paste
  - 1 tbsp vegetable_oil
  - 600 ml water
  - 280 g rice for_starch
  - salt
steps:
  - fr: Faites attacher légèrement le bœuf et les oignons dans l’huile, 8 min. Ajoutez les tomates, l’eau et du sel et laissez cuire à couvert 55 min à feu doux.
    en: Let the beef and onions catch slightly in the oil for 8 min. Add the tomatoes, water and salt and cook, covered, for 55 min over low heat.
  - fr: Pendant ce temps, cuisez le riz 15 min dans le double de son volume d’eau salée et gardez-le couvert.
    en: Meanwhile, cook the rice for 15 min in double its volume of salted water and keep it covered.
    for_starch: true
  - fr: Enfoncez les épinards dans le ragoût et laissez-les réduire 4 min.
    en: Push the spinach into the stew and let it shrink for 4 min.
  - fr: Incorporez la pâte d’arachide et remuez 10 min, jusqu’à ce que des gouttes d’huile perlent.
    en: Work in the peanut butter and stir for 10 min, until beads of oil show.
  - fr: Servez sur le riz.
    en: Serve on the rice.
    for_starch: true
