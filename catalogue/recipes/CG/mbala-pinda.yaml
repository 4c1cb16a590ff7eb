title: {fr: Mbala pinda, en: Mbala pinda}
aliases: [mbalapinda]
summary:
  fr: Pain de manioc à la pâte d’arachide cuit en feuilles, l’en-cas nourrissant du Niari et de la Bouenza.
  en: Cassava and peanut butter steamed in leaves, the sustaining snack of Niari and Bouenza.
type: snack
meals: [breakfast]
servings: 6
minutes: 90
frequency: regional
keeps: 3
freezes: true
art: {vessel: leaf, plating: pile, toppings: [roll caramel, parcel]}
ingredients:
  - 650 g cassava_dough
  - 160 g peanut_paste
  - 0.5 tsp chilli_powder optional
  - 100 ml water
  - 3 banana_leaf
  - 1 tsp salt
steps:
  - fr: Assouplissez la pâte d’arachide avec l’eau, le sel et le piment.
    en: Soften the peanut butter with the water, salt and chilli.
  - fr: Pétrissez-la avec la pâte de manioc jusqu’à ne plus voir de traces blanches.
    en: Knead it with the cassava dough until no white streaks show.
  - fr: Moulez des barres plates et emballez-les dans les feuilles de bananier passées sur le feu.
    en: Mould flat bars and wrap them in the banana leaves, first passed over a flame.
  - fr: Laissez-les 1 h dans la vapeur, puis 10 min à l’air pour qu’elles se tiennent.
    en: Steam them for 1 h, then let them cool for 10 min so that they hold together.
