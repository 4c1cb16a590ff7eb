name: {fr: galette de riz, en: rice paper sheet}
plural: {fr: galettes de riz, en: rice paper sheets}
aliases: [feuille de riz, rice paper]
unit: piece
grams: {piece: 8}
sold: {by: packet, size: 200}
families: [rice]
substitutes: [brick_pastry]
nutrients: {source: usda-sr:20133, kcal: 364, protein: 5.95, fat: 0.56, carbohydrate: 80.18, estimate: true}
