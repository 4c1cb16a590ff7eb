name: {fr: chocolat noir, en: dark chocolate}
aliases: [chocolat pâtissier, plain chocolate]
unit: g
grams: {tbsp: 10}
contains: [milk]
families: [chocolate, soy, sugar]
substitutes: [cocoa_powder]
nutrients: {source: usda-sr:19902, kcal: 546, protein: 4.88, fat: 31.28, carbohydrate: 61.17}
