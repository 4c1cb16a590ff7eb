name: {fr: saindoux, en: lard}
aliases: [banha]
unit: g
grams: {tbsp: 12.8}
sold: {by: weight, size: 250}
contains: [meat, pork]
families: [red_meat, pork_fat, fatty_meat]
substitutes: [vegetable_oil, butter]
nutrients: {source: usda-sr:04002, kcal: 902, protein: 0, fat: 100, carbohydrate: 0}
