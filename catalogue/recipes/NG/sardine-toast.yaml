title: {fr: Toast sardine et œuf, en: Sardine and egg toast}
aliases: [Nigerian toast bread]
summary:
  fr: Sandwich toasté à la sardine et à l’œuf dur, le classique des petits-déjeuners d’écoliers.
  en: A sealed toastie of sardine and boiled egg, the classic schoolday breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 22
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [triangle gold, egg]}
ingredients:
  - 8 slice sliced_bread
  - 1 tin tinned_sardines
  - 2 egg
  - 0.5 onion | haché fin | finely chopped
  - 1 pinch chilli_powder optional
  - 20 g margarine
steps:
  - fr: Cuisez les œufs 9 min à l’eau bouillante, rafraîchissez-les et écalez-les.
    en: Boil the eggs for 9 min, cool them under the tap and shell them.
  - fr: Écrasez-les avec les sardines égouttées, l’oignon et le piment.
    en: Mash them with the drained sardines, onion and chilli powder.
  - fr: Enfermez cette farce dans le pain de mie, tartiné de margarine à l’extérieur.
    en: Sandwich this filling in the bread, spread with the margarine on the outside.
  - fr: Passez 4 min dans un appareil à croque, ou à la poêle sous un poids, et coupez en triangles.
    en: Toast for 4 min in a sandwich maker, or in a pan under a weight, and cut into triangles.
