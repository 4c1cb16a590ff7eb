name: {fr: kiwi, en: kiwi fruit}
plural: {fr: kiwis, en: kiwi fruits}
unit: piece
grams: {piece: 80}
sold: {by: piece}
edible: 0.86
families: [fruit]
substitutes: [pineapple, strawberry]
nutrients: {source: usda-sr:09148, kcal: 61, protein: 1.14, fat: 0.52, carbohydrate: 14.66}
