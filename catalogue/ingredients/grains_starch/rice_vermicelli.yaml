name: {fr: vermicelles de riz, en: rice vermicelli}
aliases: [nouilles de riz, rice noodles]
unit: g
sold: {by: packet, size: 400}
families: [rice, pasta, noodle, vermicelli]
starch: true
substitutes: [vermicelli]
nutrients: {source: usda-sr:20133, kcal: 364, protein: 5.95, fat: 0.56, carbohydrate: 80.18}
