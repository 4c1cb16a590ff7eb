title: {fr: Riz au fromage de soja, en: Rice with soya cheese}
aliases: [soja]
summary:
  fr: Le « soja », poché aux épices puis doré, a remplacé la viande sur bien des assiettes de riz.
  en: “Soja”, tofu poached with spices then browned, has replaced meat on many a plate of rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [cheese caramel, pepper green]}
ingredients:
  - 400 g tofu | en pavés | in thick squares
  - 20 g ginger
  - 3 clove garlic
  - 0.5 tsp aniseed
  - 250 ml water
  - 4 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 280 g rice
  - salt
steps:
  - fr: Pilez le gingembre, l’ail et l’anis et pochez le tofu 8 min dans l’eau avec ces aromates et du sel.
    en: Pound the ginger, garlic and aniseed and poach the tofu for 8 min in the water with them and salt.
  - fr: Épongez-le, en gardant le jus, et faites-le croûter 8 min dans l’huile.
    en: Blot it, keeping the liquid, and fry in the oil for 8 min to form a crust.
  - fr: Ajoutez l’oignon, les tomates et le jus et laissez réduire 15 min.
    en: Add the onion, tomatoes and the liquid and reduce for 15 min.
  - fr: Pendant ce temps, cuisez le riz 15 min à gros bouillons ; égouttez-le et posez les pavés dessus.
    en: Meanwhile, cook the rice at a rolling boil for 15 min; drain and set the squares on top.
