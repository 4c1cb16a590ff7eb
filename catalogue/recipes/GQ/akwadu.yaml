title: {fr: Akwadu, en: Akwadu}
aliases: [bananes au coco]
summary:
  fr: Bananes gratinées au coco et aux agrumes, mangées tièdes au petit-déjeuner ou en dessert.
  en: Bananas baked with coconut and citrus, eaten warm for breakfast or as a pudding.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: pool, base: bake gold, toppings: [banana, coconut], finish: syrup}
ingredients:
  - 5 banana
  - 50 g desiccated_coconut
  - 1 orange
  - 0.5 lemon
  - 2 tbsp brown_sugar
  - 15 g butter
  - 0.5 tsp cinnamon
steps:
  - fr: Ouvrez les bananes dans la longueur et serrez-les dans un plat enduit du beurre.
    en: Split the bananas lengthways and pack them into a dish smeared with the butter.
  - fr: Pressez dessus l’orange et le citron, puis couvrez de sucre roux, de cannelle et de noix de coco.
    en: Squeeze the orange and lemon over them, then cover with the brown sugar, cinnamon and coconut.
  - fr: Passez 15 min au four préchauffé à 190 °C, jusqu’à ce que le dessus soit roux et que le jus bouillonne.
    en: Bake for 15 min in a preheated oven at 190 °C, until the top is toasted and the juice bubbles.
