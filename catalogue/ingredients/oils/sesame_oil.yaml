name: {fr: huile de sésame, en: sesame oil}
aliases: [simsim oil, toasted sesame oil, زيت سمسم, زيت السمسم]
unit: ml
grams: {ml: 0.92}
sold: {by: volume, size: 250}
contains: [sesame]
families: [oil]
substitutes: [vegetable_oil]
cheaper: [vegetable_oil]
nutrients: {source: usda-sr:04058, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
