name: {fr: noisette, en: hazelnut}
plural: {fr: noisettes, en: hazelnuts}
aliases: [filberts]
unit: g
grams: {tbsp: 8, piece: 1.4}
sold: {by: weight, size: 100}
contains: [tree_nut]
substitutes: [almonds, sunflower_seeds]
cheaper: [almonds]
nutrients: {source: usda-sr:12120, kcal: 628, protein: 14.95, fat: 60.75, carbohydrate: 16.7}
