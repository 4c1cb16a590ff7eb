name: {fr: feta, en: feta}
aliases: [féta, feta cheese]
unit: g
grams: {tbsp: 9.4}
sold: {by: weight, size: 250}
contains: [milk]
families: [cheese]
substitutes: [fresh_cheese, tofu]
nutrients: {source: usda-sr:01019, kcal: 264, protein: 14.21, fat: 21.28, carbohydrate: 4.09}
