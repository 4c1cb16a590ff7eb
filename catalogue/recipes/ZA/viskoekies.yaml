title: {fr: Viskoekies, en: Cape fish cakes}
aliases: [fish frikkadels, croquettes de poisson]
summary:
  fr: Galettes de merlu au persil avec une fondue de tomate, le souper du lundi au Cap.
  en: Hake and parsley cakes with a tomato smoor, Monday’s supper in Cape Town.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
starch: {side: ci-riz-blanc, dish: {fr: Viskoekies, en: Cape fish cakes}, alternatives: [za-sliced-bread, za-stywe-pap]}
art: {vessel: plate, plating: beside, base: rice, sauce: chunky red, toppings: [patty gold], finish: herbs}
ingredients:
  - 450 g white_fish_fillet
  - 2 potato
  - 2 onion
  - 0.5 bunch parsley
  - 1 egg
  - 0.25 tsp nutmeg
  - 4 tomato
  - 3 tbsp vegetable_oil
  - 220 g rice for_starch
  - 0.75 tsp salt
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Cuisez les pommes de terre en dés 15 min à l’eau, en posant le poisson dessus à mi-cuisson. Égouttez à fond et laissez tiédir.
    en: Boil the diced potatoes for 15 min, laying the fish on top halfway. Drain thoroughly and cool a little.
  - fr: Écrasez-les avec l’œuf, le persil haché, la muscade, du sel et la moitié des oignons, râpés et pressés. Façonnez des palets.
    en: Mash them with the egg, chopped parsley, nutmeg, salt and half the onions, grated and squeezed. Shape into cakes.
  - fr: Faites compoter les tomates et le reste des oignons 15 min dans un peu de l’huile.
    en: Stew the tomatoes and remaining onions in a little of the oil for 15 min.
  - fr: Pendant ce temps, cuisez le riz 15 min à l’eau bouillante salée et égouttez-le.
    en: Meanwhile, cook the rice in boiling salted water for 15 min and drain it.
    for_starch: true
  - fr: Poêlez les palets 4 min par face dans le reste d’huile, sans les bouger, et servez avec la sauce.
    en: Pan-fry the cakes in the rest of the oil for 4 min a side, without moving them, and serve with the sauce.
