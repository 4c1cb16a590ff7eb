name: {fr: camembert, en: camembert}
unit: g
grams: {piece: 250, slice: 30}
sold: {by: piece}
contains: [milk]
families: [cheese]
substitutes: [goat_cheese]
nutrients: {source: usda-sr:01007, kcal: 300, protein: 19.8, fat: 24.26, carbohydrate: 0.46}
