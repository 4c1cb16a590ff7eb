name: {fr: goyave, en: guava}
plural: {fr: goyaves, en: guavas}
aliases: [جوافة]
unit: piece
grams: {piece: 90}
sold: {by: piece, bulk: true}
edible: 0.8
families: [fruit]
substitutes: [pear, mango]
nutrients: {source: usda-sr:09139, kcal: 68, protein: 2.55, fat: 0.95, carbohydrate: 14.32}
