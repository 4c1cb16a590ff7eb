name: {fr: blettes, en: chard}
aliases: [bettes, swiss chard, سلق]
unit: g
grams: {bunch: 500, ml: 0.17}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable]
substitutes: [spinach, kale]
nutrients: {source: usda-sr:11147, kcal: 19, protein: 1.8, fat: 0.2, carbohydrate: 3.74}
