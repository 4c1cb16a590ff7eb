title: {fr: Yassa de légumes, en: Vegetable yassa}
aliases: [riz sauce oignon]
summary:
  fr: La version sans viande du yassa, où carottes et haricots verts cuisent dans les oignons citronnés, servie sur du riz.
  en: The meatless version of yassa, with carrots and green beans cooked in the lemony onions, served over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 3
freezes: true
starch: {side: sn-riz-blanc, dish: {fr: Yassa de légumes, en: Vegetable yassa}, alternatives: [gn-fonio-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion gold, toppings: [carrot, green_beans, olive]}
ingredients:
  - 6 onion | en demi-lunes | in half-moons
  - 3 tbsp vegetable_oil
  - 3 carrot | en bâtonnets | in batons
  - 200 g green_beans
  - 3 clove garlic | haché | chopped
  - 1 bay_leaf
  - 1.5 tbsp mustard
  - 2 lemon
  - 40 g green_olives optional
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Laissez les oignons accrocher légèrement dans l’huile, 10 min à feu vif, pour leur donner un goût de grillé.
    en: Let the onions catch lightly in the oil, 10 min over high heat, to give them a charred note.
  - fr: Ajoutez les carottes, les haricots verts, l’ail, le laurier, du sel et de l’eau au tiers de la hauteur. Laissez cuire à couvert 18 min à feu doux.
    en: Add the carrots, green beans, garlic, bay leaf, salt and water to come a third of the way up. Cook, covered, for 18 min on low heat.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans une fois et demie son volume d’eau salée.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min in one and a half times its volume of salted water.
    for_starch: true
  - fr: Liez les légumes avec la moutarde et le jus des citrons, ajoutez les olives et faites bouillir 3 min.
    en: Stir the mustard and lemon juice into the vegetables, add the olives and boil for 3 min.
