name: {fr: fromage à râper, en: hard cheese}
aliases: [fromage râpé, grated cheese, gruyère, emmental, cheddar]
unit: g
grams: {tbsp: 7}
contains: [milk]
families: [cheese]
substitutes: [processed_cheese, feta]
nutrients: {source: usda-sr:01040, kcal: 380, protein: 26.93, fat: 27.8, carbohydrate: 5.38}
