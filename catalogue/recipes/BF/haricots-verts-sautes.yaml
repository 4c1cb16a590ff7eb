title: {fr: Haricots verts sautés, en: Sautéed green beans and potatoes}
summary:
  fr: Haricots verts et pommes de terre à la tomate, un plat de saison fraîche, ici sans viande.
  en: Green beans and potatoes with tomato, a cool-season dish, here without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 2
starch: {side: sn-pain, dish: {fr: Haricots verts sautés, en: Sautéed green beans and potatoes}, alternatives: [ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: baguette, sauce: onion rust, toppings: [green_beans, potato, carrot]}
ingredients:
  - 700 g green_beans | équeutés | trimmed
  - 400 g potato
  - 2 onion | émincés | sliced
  - 3 tomato | concassées | chopped
  - 3 clove garlic | hachées | chopped
  - 3 tbsp vegetable_oil
  - 1 baguette for_starch
  - salt
steps:
  - fr: Cassez les haricots verts en deux et faites-les bouillir 10 min à l’eau salée avec les pommes de terre pelées, en bâtonnets.
    en: Snap the green beans in half and boil in salted water for 10 min with the potatoes, peeled and cut into batons.
  - fr: Pendant ce temps, faites compoter les oignons, l’ail et les tomates 10 min dans l’huile, à feu moyen.
    en: Meanwhile, stew the onions, garlic and tomatoes in the oil over medium heat for 10 min.
  - fr: Ajoutez les légumes égouttés, salez et faites sauter 8 min, jusqu’à ce qu’ils soient tendres et bien enrobés.
    en: Add the drained vegetables, season and sauté for 8 min, until tender and well coated.
  - fr: Mangez à même le plat, avec la baguette.
    en: Eat straight from the dish, with the baguette.
    for_starch: true
