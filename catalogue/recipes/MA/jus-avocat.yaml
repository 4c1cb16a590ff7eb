title: {fr: Jus d’avocat au lait, en: Avocado milkshake}
aliases: [assir avoca, عصير الأفوكا]
summary:
  fr: Avocat mixé avec du lait et des dattes, le grand verre nourrissant des mahlabas.
  en: Avocado blended with milk and dates, the big filling glass of the corner dairy.
type: drink
servings: 4
minutes: 8
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: glass, plating: pool, sauce: creamy light_green, toppings: [date]}
ingredients:
  - 2 avocado | mûrs | ripe
  - 800 ml milk | très froid | very cold
  - 6 dates | dénoyautées | stoned
  - 1 tbsp sugar
steps:
  - fr: Mixez d’abord les dattes avec un peu du lait, jusqu’à ce qu’il n’en reste aucun morceau.
    en: First blend the dates with a little of the milk, until no pieces remain.
  - fr: Ajoutez la chair des avocats, le sucre et le reste du lait, et faites tourner 1 min.
    en: Add the avocado flesh, sugar and remaining milk, and run for 1 min.
  - fr: Buvez tout de suite, avant que la couleur ne ternisse.
    en: Drink right away, before the colour dulls.
