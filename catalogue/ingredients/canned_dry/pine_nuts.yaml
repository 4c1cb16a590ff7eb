name: {fr: pignons de pin, en: pine nuts}
aliases: [pignons, pine kernels, صنوبر]
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 50}
contains: [tree_nut]
substitutes: [almonds, sunflower_seeds]
cheaper: [almonds]
nutrients: {source: usda-sr:12147, kcal: 673, protein: 13.69, fat: 68.37, carbohydrate: 13.08}
