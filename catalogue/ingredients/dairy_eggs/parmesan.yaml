name: {fr: parmesan, en: parmesan}
aliases: [parmesan cheese, parmigiano, parmigiano reggiano, pecorino, grana padano]
unit: g
grams: {tbsp: 6}
sold: {by: weight, size: 100}
contains: [milk]
families: [cheese]
substitutes: [hard_cheese]
cheaper: [hard_cheese]
nutrients: {source: usda-sr:01032, kcal: 431, protein: 38.46, fat: 28.61, carbohydrate: 4.06}
