name: {fr: zeste d’orange, en: orange zest}
plural: {fr: zestes d’orange, en: orange zests}
aliases: [orange peel, orange rind]
unit: piece
grams: {piece: 12, tbsp: 6}
sold: {by: piece}
families: [citrus]
substitutes: [lemon_zest]
nutrients: {source: usda-sr:09216, kcal: 97, protein: 1.5, fat: 0.2, carbohydrate: 25}
