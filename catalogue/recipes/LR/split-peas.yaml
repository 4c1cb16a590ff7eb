title: {fr: Pois cassés et riz, en: Liberian split peas and rice}
summary:
  fr: Pois jaunes à l’oignon et au piment, une « soupe » économique pour le riz, ici sans viande ni poisson.
  en: Yellow peas with onion and hot pepper, a thrifty “soup” for rice, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-white-rice, dish: {fr: Pois cassés, en: Liberian split peas}, alternatives: [sl-bulgur]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans yellow, toppings: [onion, chilli]}
ingredients:
  - 200 g split_peas
  - 900 ml water
  - 2 onion | hachés | chopped
  - 2 clove garlic | hachées | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 1 tbsp tomato_paste
  - 3 tbsp vegetable_oil
  - 250 g parboiled_rice for_starch
  - salt
steps:
  - fr: Faites bouillir les pois cassés vivement 10 min dans l’eau, puis 35 min à feu doux.
    en: Boil the split peas briskly in the water for 10 min, then for 35 min on low.
  - fr: Pendant ce temps, cuisez le riz 20 min dans une autre casserole d’eau salée et égouttez-le.
    en: Meanwhile, cook the rice in another pan of salted water for 20 min and drain.
    for_starch: true
  - fr: Faites roussir les oignons, l’ail et le piment 7 min dans l’huile, avec le concentré de tomate.
    en: Brown the onions, garlic and Scotch bonnet in the oil for 7 min, with the tomato purée.
  - fr: Ajoutez les pois, salez et laissez-les se défaire 10 min.
    en: Add the peas, season and let them break down for 10 min.
