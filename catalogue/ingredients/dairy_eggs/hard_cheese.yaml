name: {fr: fromage à râper, en: hard cheese}
aliases: [fromage râpé, grated cheese, gruyère, emmental, cheddar, cheddar cheese, comté, gouda, edam, Swiss cheese]
unit: g
grams: {tbsp: 7, slice: 28}
sold: {by: weight, size: 100}
contains: [milk]
families: [cheese]
substitutes: [processed_cheese, feta]
nutrients: {source: usda-sr:01040, kcal: 380, protein: 26.93, fat: 27.8, carbohydrate: 5.38}
