name: {fr: feuilles de curry, en: curry leaves}
aliases: [caloupilé, carripoulé, curry leaf]
unit: g
grams: {piece: 0.2, sprig: 2, bunch: 20}
sold: {by: bunch}
edible: 0.1
families: [curry]
substitutes: [bay_leaf]
nutrients: {source: usda-sr:11222, kcal: 64, protein: 9.4, fat: 1.4, carbohydrate: 8.28, estimate: true}
