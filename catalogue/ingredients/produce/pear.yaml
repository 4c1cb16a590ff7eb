name: {fr: poire, en: pear}
plural: {fr: poires, en: pears}
aliases: [إجاص, كمثرى]
unit: piece
grams: {piece: 180}
sold: {by: piece, bulk: true}
edible: 0.9
families: [fruit]
substitutes: [apple]
nutrients: {source: usda-sr:09252, kcal: 57, protein: 0.36, fat: 0.14, carbohydrate: 15.23}
