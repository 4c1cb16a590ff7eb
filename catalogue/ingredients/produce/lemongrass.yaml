name: {fr: tige de citronnelle, en: lemongrass stalk}
plural: {fr: tiges de citronnelle, en: lemongrass stalks}
aliases: [citronnelle, lemongrass, lemon grass]
unit: piece
grams: {piece: 20, sprig: 20, bunch: 100, tbsp: 4.8}
sold: {by: piece}
edible: 0.1
substitutes: [lemon, ginger]
nutrients: {source: usda-sr:11972, kcal: 99, protein: 1.82, fat: 0.49, carbohydrate: 25.31}
