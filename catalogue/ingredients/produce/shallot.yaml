name: {fr: échalote, en: shallot}
plural: {fr: échalotes, en: shallots}
aliases: [échalotte]
unit: piece
grams: {piece: 30, ml: 0.76}
sold: {by: piece, bulk: true}
edible: 0.88
families: [onion]
substitutes: [red_onion, onion]
cheaper: [onion]
nutrients: {source: usda-sr:11677, kcal: 72, protein: 2.5, fat: 0.1, carbohydrate: 16.8}
