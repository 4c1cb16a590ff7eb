title: {fr: Ful spécial aux œufs, en: Special ful with eggs}
aliases: [ful, special foul]
summary:
  fr: Fèves écrasées au berbéré, couronnées d’œuf brouillé et d’avocat dans les gargotes du matin.
  en: Fava beans mashed with berbere and crowned with scrambled egg and avocado at morning eateries.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 0
goes_with: [et-shai]
starch: {side: et-dabo, dish: {fr: Ful spécial aux œufs, en: Special ful with eggs}, alternatives: [eg-pain-baladi]}
art: {vessel: skillet, plating: pool, sauce: beans brown red, toppings: [egg, avocado, chilli green]}
ingredients:
  - 2 red_onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 2 tsp berbere optional
  - 1 tbsp tomato_paste
  - 2 tin tinned_fava_beans
  - 150 ml water
  - 4 egg
  - 1 avocado optional
  - 1 green_chilli optional
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Faites blondir les oignons 5 min dans les deux tiers de l’huile, puis ajoutez le berbéré et le concentré de tomate.
    en: Fry the onions in two thirds of the oil for 5 min, then add the berbere and tomato purée.
  - fr: Versez les fèves égouttées et l’eau, salez et cuisez 8 min en les écrasant grossièrement.
    en: Add the drained fava beans and the water, season and cook for 8 min, crushing them roughly.
  - fr: À côté, brouillez les œufs 2 min dans le reste de l’huile.
    en: In another pan, scramble the eggs in the remaining oil for 2 min.
  - fr: Posez-les sur les fèves avec l’avocat en dés et le piment vert haché.
    en: Set them on the beans with the diced avocado and chopped green chilli.
  - fr: Présentez les petits pains à côté.
    en: Hand round the bread rolls.
    for_starch: true
