name: {fr: chou rouge, en: red cabbage}
aliases: [purple cabbage]
unit: g
grams: {piece: 840, ml: 0.37}
sold: {by: piece}
edible: 0.8
families: [cabbage, vegetable]
substitutes: [cabbage]
cheaper: [cabbage]
nutrients: {source: usda-sr:11112, kcal: 31, protein: 1.43, fat: 0.16, carbohydrate: 7.37}
