name: {fr: fruit de la passion, en: passion fruit}
plural: {fr: fruits de la passion, en: passion fruits}
aliases: [maracuja, granadilla, grenadille]
unit: piece
grams: {piece: 45}
sold: {by: piece, bulk: true}
edible: 0.5
families: [fruit]
substitutes: [orange, pineapple]
nutrients: {source: usda-sr:09231, kcal: 97, protein: 2.2, fat: 0.7, carbohydrate: 23.38}
