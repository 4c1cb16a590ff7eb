title: {fr: Red red, en: Red red}
aliases: [red-red, beans and plantain]
summary:
  fr: Ragoût de niébé à l’huile rouge et plantain mûr frit, un grand classique du midi, ici sans poisson fumé.
  en: A bean stew in red oil with fried ripe plantain, a lunchtime classic, here without smoked fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-dodo, dish: {fr: Ragoût de niébé à l’huile rouge, en: Red red bean stew}, alternatives: [ci-riz-blanc, ng-boiled-yam]}
art: {vessel: plate, plating: beside, sauce: beans rust red, toppings: [plantain gold, onion]}
ingredients:
  - 280 g black_eyed_peas
  - 4 tbsp palm_oil
  - 2 onion | émincés | sliced
  - 4 tomato
  - 20 g ginger
  - 1 scotch_bonnet optional
  - 3 ripe_plantain for_starch | pelées | peeled
  - 400 ml vegetable_oil for_frying for_starch
  - 4 tbsp gari optional
  - salt
steps:
  - fr: Couvrez largement le niébé d’eau, faites-le bouillir fort 10 min, puis laissez-le s’attendrir 45 min.
    en: Cover the beans generously with water, boil hard for 10 min, then let them soften for 45 min.
  - fr: Pendant ce temps, dorez les oignons dans l’huile de palme. Ajoutez les tomates mixées avec le gingembre et le piment et cuisez 15 min.
    en: Meanwhile, brown the onions in the palm oil. Add the tomatoes blended with the ginger and Scotch bonnet and cook for 15 min.
  - fr: Versez-y les haricots avec une louche de leur eau, salez et laissez mijoter 15 min. Saupoudrez de gari dans l’assiette.
    en: Tip in the beans with a ladle of their water, season and simmer for 15 min. Sprinkle with the gari on the plate.
  - fr: Pendant ce temps, tranchez les plantains en biais et faites-les frire 5 min par fournée dans l’huile végétale à 175 °C. Servez-les à côté du ragoût.
    en: Meanwhile, slice the plantains diagonally and fry in the vegetable oil at 175 °C for 5 min per batch. Serve them beside the stew.
    for_starch: true
