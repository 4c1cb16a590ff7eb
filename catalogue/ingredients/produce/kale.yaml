name: {fr: chou kale, en: kale}
aliases: [chou frisé, collard greens, sukuma wiki, covo]
unit: g
grams: {bunch: 250}
edible: 0.8
families: [leafy_green, cabbage, green_vegetable, vegetable]
substitutes: [chard, cabbage, spinach]
nutrients: {source: usda-sr:11233, kcal: 49, protein: 4.28, fat: 0.93, carbohydrate: 8.75}
