name: {fr: corossol, en: soursop}
plural: {fr: corossols, en: soursops}
aliases: [graviola]
unit: piece
grams: {piece: 930}
sold: {by: piece}
edible: 0.67
families: [fruit]
substitutes: [guava, pineapple]
nutrients: {source: usda-sr:09315, kcal: 66, protein: 1, fat: 0.3, carbohydrate: 16.84}
