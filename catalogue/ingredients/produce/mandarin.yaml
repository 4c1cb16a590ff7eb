name: {fr: mandarine, en: mandarin}
plural: {fr: mandarines, en: mandarins}
aliases: [clémentine, tangerine, naartjie]
unit: piece
grams: {piece: 110}
sold: {by: piece, bulk: true}
edible: 0.75
families: [citrus, fruit]
substitutes: [orange]
nutrients: {source: usda-sr:09218, kcal: 53, protein: 0.81, fat: 0.31, carbohydrate: 13.34}
