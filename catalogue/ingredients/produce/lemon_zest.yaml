name: {fr: zeste de citron, en: lemon zest}
plural: {fr: zestes de citron, en: lemon zests}
aliases: [lemon peel, lemon rind]
unit: piece
grams: {piece: 6, tbsp: 6}
sold: {by: piece}
families: [lemon, citrus]
substitutes: [orange_zest]
nutrients: {source: usda-sr:09156, kcal: 47, protein: 1.5, fat: 0.3, carbohydrate: 16}
