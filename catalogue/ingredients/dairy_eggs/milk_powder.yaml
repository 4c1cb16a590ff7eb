name: {fr: lait en poudre, en: milk powder}
aliases: [powdered milk, dried milk, حليب مجفف, لبن بودرة, Nido]
unit: g
grams: {tbsp: 8, sachet: 25}
sold: {by: sachet, size: 25}
contains: [milk]
substitutes: [evaporated_milk, coconut_milk]
nutrients: {source: usda-sr:01212, kcal: 496, protein: 26.32, fat: 26.71, carbohydrate: 38.42}
