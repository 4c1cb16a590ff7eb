name: {fr: citron, en: lemon}
plural: {fr: citrons, en: lemons}
aliases: [citron jaune, jus de citron, lemon juice, ليمون, حامض, قارص, limau]
unit: piece
grams: {piece: 110, slice: 12, tbsp: 35}
sold: {by: piece, bulk: true}
edible: 0.55
families: [lemon, citrus]
substitutes: [lime, vinegar]
nutrients: {source: usda-sr:09150, kcal: 29, protein: 1.1, fat: 0.3, carbohydrate: 9.32}
