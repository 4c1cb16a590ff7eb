title: {fr: Guerté soukeur, en: Sugared peanuts}
aliases: [gerte suukar, arachides sucrées]
summary:
  fr: Arachides enrobées de sucre sablé, la friandise vendue sur de petites tables devant les écoles.
  en: Peanuts in a sandy sugar coat, the sweet sold from tables outside schools.
type: snack
servings: 8
minutes: 35
frequency: sometimes
keeps: 7
art: {vessel: enamel, plating: pile, toppings: [peanut caramel], finish: sugar}
ingredients:
  - 250 g raw_peanuts
  - 150 g sugar
  - 120 ml water
  - 1 sachet vanilla_sugar
steps:
  - fr: Faites bouillir les arachides avec l’eau, le sucre et le sucre vanillé 12 min à feu moyen.
    en: Boil the peanuts with the water, sugar and vanilla sugar over medium heat for 12 min.
  - fr: "Quand le sirop épaissit, tournez vivement : il blanchit et devient sable."
    en: When the syrup thickens, stir briskly; it will whiten and turn to sand.
  - fr: Continuez 8 min à feu doux, jusqu’à ce que le sucre blondisse et colle aux graines. Versez sur du papier cuisson et laissez refroidir sans y toucher.
    en: Keep going on low heat for 8 min, until the sugar colours and clings. Tip onto baking paper and leave untouched until cold.
