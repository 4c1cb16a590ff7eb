title: {fr: Lentilles aux oignons, en: Lentils with mustard onions}
summary:
  fr: Lentilles aux oignons moutardés, un dîner que l’on mange avec du pain, ici dans sa version sans viande.
  en: Lentils with mustardy onions, a dinner scooped up with bread, here in its meatless version.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
goes_with: [sn-sauce-kaani]
starch: {side: sn-pain, dish: {fr: Lentilles aux oignons, en: Lentils with mustard onions}, alternatives: [sn-riz-blanc]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans brown, toppings: [carrot, onion caramel]}
ingredients:
  - 250 g lentils
  - 2 carrot | en dés | diced
  - 2 bay_leaf
  - 2 tbsp vegetable_oil
  - 3 onion | hachés | chopped
  - 3 clove garlic | pilé | pounded
  - 1 tbsp tomato_paste
  - 1 tbsp mustard
  - 0.5 tsp black_pepper
  - 1 baguette for_starch
  - salt
steps:
  - fr: Cuisez les lentilles, les carottes et le laurier 25 min dans trois fois leur volume d’eau frémissante.
    en: Simmer the lentils, carrots and bay leaves for 25 min in three times their volume of water.
  - fr: Pendant ce temps, dorez les oignons 12 min dans l’huile ; ajoutez l’ail, le concentré de tomate, la moutarde et le poivre, et laissez cuire 2 min.
    en: Meanwhile, brown the onions in the oil for 12 min; add the garlic, tomato purée, mustard and pepper, and cook for 2 min.
  - fr: Réunissez le tout, salez et laissez épaissir 10 min à feu doux.
    en: Combine the two, season and let it thicken on low heat for 10 min.
  - fr: Servez dans un plat creux, la baguette à portée de main.
    en: Serve in a deep dish, with the baguette within reach.
    for_starch: true
