title: {fr: Sopa de feijão verde, en: Green bean soup}
summary:
  fr: Velouté de pomme de terre et de tomate aux haricots verts émincés, le souper des soirs frais avec un petit pain.
  en: A smooth potato and tomato soup with sliced green beans, supper on cool evenings with a roll.
type: soup
meals: [dinner]
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
starch: {side: et-dabo, dish: {fr: Sopa de feijão verde, en: Green bean soup}, alternatives: [za-sliced-bread]}
art: {vessel: bowl, plating: pool, sauce: smooth orange, toppings: [green_beans]}
ingredients:
  - 350 g green_beans
  - 4 potato
  - 3 tomato
  - 2 onion
  - 2 tbsp olive_oil
  - 1.3 l water
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Faites cuire 20 min dans l’eau salée les pommes de terre, les tomates et les oignons en morceaux.
    en: Cook the potatoes, tomatoes and onions, in pieces, for 20 min in the salted water.
  - fr: Mixez finement et ramenez à ébullition.
    en: Blend until smooth and bring back to the boil.
  - fr: Ajoutez les haricots verts coupés en fins biseaux et laissez-les 9 min, juste attendris.
    en: Add the green beans cut in thin diagonals and leave for 9 min, until just tender.
  - fr: Terminez par l’huile d’olive.
    en: Finish with the olive oil.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
