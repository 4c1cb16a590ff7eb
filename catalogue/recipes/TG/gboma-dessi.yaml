title: {fr: Gboma dessi au bœuf, en: Beef gboma dessi}
aliases: [sauce gboma]
summary:
  fr: Feuilles de gboma et bœuf dans une tomate parfumée au gbotemi, le mélange d’épices de Lomé.
  en: Gboma leaves and beef in tomato scented with gbotemi, the spice mix of Lomé.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Gboma dessi au bœuf, en: Beef gboma dessi}, alternatives: [tg-akoume-nature, tg-ablo]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green red, toppings: [meat, tomato]}
ingredients:
  - 500 g beef | en cubes | cubed
  - 500 g gboma_leaves
  - 4 tomato | mixées | blended
  - 2 onion | hachés | chopped
  - 20 g ginger | râpé | grated
  - 3 cloves
  - 0.5 tsp aniseed
  - 0.5 tsp ajwain
  - 3 tbsp vegetable_oil
  - 500 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Laissez mijoter le bœuf 50 min dans l’eau avec le gingembre, la moitié des oignons et du sel.
    en: Simmer the beef for 50 min in the water with the ginger, half the onions and salt.
  - fr: Pendant ce temps, blanchissez le gboma en lanières 10 min et pressez-le. Grillez et moulez les clous de girofle, l’anis et l’ajowan.
    en: Meanwhile, blanch the shredded gboma for 10 min and squeeze it. Toast and grind the cloves, aniseed and ajwain.
  - fr: Faites frire la viande égouttée 5 min dans l’huile, puis 10 min avec les autres oignons, les tomates et les épices.
    en: Fry the drained meat in the oil for 5 min, then for 10 min with the other onions, the tomatoes and spices.
  - fr: Ajoutez les feuilles et le bouillon et laissez réduire 15 min.
    en: Add the leaves and broth and reduce for 15 min.
  - fr: Pendant ce temps, cuisez le riz 15 min à l’eau salée. Égouttez-le et servez-le avec le gboma.
    en: Meanwhile, boil the rice in salted water for 15 min. Drain it and serve with the gboma.
    for_starch: true
