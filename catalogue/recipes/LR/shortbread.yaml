title: {fr: Shortbread libérien, en: Liberian shortbread}
summary:
  fr: Malgré son nom, un pain rapide, épais et friable, mangé chaud le matin.
  en: Despite its name, a thick, crumbly quick bread, eaten hot in the morning.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 45
frequency: everyday
keeps: 3
freezes: true
art: {vessel: basket, plating: pile, toppings: [square gold, butter]}
ingredients:
  - 400 g wheat_flour
  - 100 g butter | froid | cold
  - 50 g sugar
  - 1 tbsp baking_powder
  - 220 ml evaporated_milk
  - 1 egg
  - 0.5 tsp salt
steps:
  - fr: Râpez le beurre dans la farine mêlée de sucre, de levure chimique et de sel.
    en: Grate the butter into the flour mixed with the sugar, baking powder and salt.
  - fr: Ajoutez l’œuf et le lait concentré non sucré et arrêtez de mélanger dès que la pâte se tient.
    en: Add the egg and evaporated milk and stop mixing as soon as the dough holds.
  - fr: Tapotez-la dans un moule carré chemisé, marquez les parts et cuisez 28 min au four préchauffé à 190 °C, jusqu’à ce qu’elle soit blonde.
    en: Pat into a lined square tin, mark out portions and bake in a preheated oven at 190 °C for 28 min, until light gold.
