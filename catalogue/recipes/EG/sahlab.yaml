title: {fr: Sahlab, en: Sahlab}
aliases: [salep, سحلب]
summary:
  fr: Lait chaud épaissi, couvert de coco et d’arachides, que les cafés servent en hiver avec une cuillère.
  en: Hot thickened milk heaped with coconut and peanuts, which cafés serve with a spoon in winter.
type: drink
servings: 4
minutes: 12
frequency: sometimes
keeps: 0
art: {vessel: cup, plating: pool, sauce: creamy white, toppings: [peanut, coconut], finish: spice}
ingredients:
  - 800 ml milk
  - 3 tbsp cornflour | à la place de la poudre de salep | in place of salep powder
  - 3 tbsp sugar
  - 2 tbsp desiccated_coconut optional
  - 2 tbsp roasted_peanuts optional | concassées | crushed
  - 0.5 tsp cinnamon
steps:
  - fr: Délayez la fécule et le sucre dans le lait froid.
    en: Stir the cornflour and sugar into the cold milk.
  - fr: "Amenez à ébullition en fouettant et laissez frémir 3 min : il doit rester buvable."
    en: "Whisk up to the boil and simmer for 3 min: it should remain drinkable."
  - fr: Remplissez les tasses et couvrez de noix de coco, d’arachides et de cannelle.
    en: Fill the cups and cover with the coconut, peanuts and cinnamon.
