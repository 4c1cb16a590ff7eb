title: {fr: Adas soudanais, en: Sudanese adas}
aliases: [addas, عدس]
summary:
  fr: Lentilles corail épaisses aux oignons roussis et à l’huile de sésame, le repas des ouvriers au marché.
  en: Thick red lentils with browned onions and sesame oil, the market labourers’ meal.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
goes_with: [sd-salata-aswad]
starch: {side: et-dabo, dish: {fr: Adas soudanais, en: Sudanese adas}, alternatives: [sd-gurasa, sd-kisra]}
art: {vessel: enamel, plating: beside, base: loaf, sauce: smooth orange gold, toppings: [onion brown]}
ingredients:
  - 250 g red_lentils
  - 850 ml water
  - 2 onion | hachés | chopped
  - 3 tbsp sesame_oil | non grillé | untoasted
  - 2 tbsp tomato_paste
  - 4 clove garlic | pilées | crushed
  - 1 tsp ground_coriander
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Cuisez les lentilles 18 min dans l’eau en retirant la mousse.
    en: Cook the lentils in the water for 18 min, lifting off the foam.
  - fr: Pendant ce temps, faites roussir les oignons 12 min dans l’huile de sésame, puis faites-y frire le concentré de tomate, l’ail et la coriandre.
    en: Meanwhile, brown the onions in the sesame oil for 12 min, then fry the tomato purée, garlic and coriander with them.
  - fr: Versez les lentilles dans la poêle, salez et battez 5 min à petit feu.
    en: Pour the lentils into the pan, season and beat on a low flame for 5 min.
  - fr: Mangez avec les petits pains, ou versez sur leurs morceaux.
    en: Eat with the bread rolls, or pour over torn pieces of them.
    for_starch: true
