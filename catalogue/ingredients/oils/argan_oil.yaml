name: {fr: huile d’argan, en: argan oil}
aliases: [huile d’argane, زيت أركان]
unit: ml
grams: {ml: 0.92}
sold: {by: volume, size: 250}
contains: [tree_nut]
families: [oil]
substitutes: [olive_oil, sesame_oil]
cheaper: [vegetable_oil, olive_oil]
nutrients: {source: usda-sr:04529, kcal: 884, protein: 0, fat: 100, carbohydrate: 0, estimate: true}
