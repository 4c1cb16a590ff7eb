name: {fr: pak-choï, en: pak choi}
aliases: [bok choy, pak choy]
unit: g
grams: {piece: 150, bunch: 350}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, cabbage, green_vegetable, vegetable]
substitutes: [chard, cabbage]
cheaper: [cabbage]
nutrients: {source: usda-sr:11116, kcal: 13, protein: 1.5, fat: 0.2, carbohydrate: 2.18}
