name: {fr: melon, en: melon}
plural: {fr: melons, en: melons}
aliases: [cantaloup, cantaloupe, spanspek, شمام]
unit: piece
grams: {piece: 1000, slice: 125}
sold: {by: piece}
edible: 0.55
families: [fruit]
substitutes: [watermelon, papaya]
nutrients: {source: usda-sr:09181, kcal: 34, protein: 0.84, fat: 0.19, carbohydrate: 8.16}
