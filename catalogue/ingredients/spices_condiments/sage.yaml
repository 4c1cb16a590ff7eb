name: {fr: sauge, en: sage}
aliases: [sage leaves, feuilles de sauge]
unit: g
grams: {tsp: 0.7, piece: 0.3, sprig: 2}
sold: {by: seasoning}
families: [herb]
substitutes: [thyme, rosemary]
nutrients: {source: usda-sr:02038, kcal: 315, protein: 10.63, fat: 12.75, carbohydrate: 60.73}
