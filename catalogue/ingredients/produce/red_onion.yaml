name: {fr: oignon rouge, en: red onion}
plural: {fr: oignons rouges, en: red onions}
aliases: [oignon violet, بصل أحمر]
unit: piece
grams: {piece: 120, ml: 0.74}
sold: {by: piece, bulk: true}
edible: 0.9
families: [onion]
substitutes: [onion, shallot]
cheaper: [onion]
nutrients: {source: usda-sr:11282, kcal: 40, protein: 1.1, fat: 0.1, carbohydrate: 9.34}
