name: {fr: noisette, en: hazelnut}
plural: {fr: noisettes, en: hazelnuts}
aliases: [filberts]
unit: g
grams: {tbsp: 8, piece: 1.4}
contains: [tree_nut]
substitutes: [almonds, sunflower_seeds]
nutrients: {source: usda-sr:12120, kcal: 628, protein: 14.95, fat: 60.75, carbohydrate: 16.7}
