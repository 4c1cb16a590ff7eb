name: {fr: huile de sésame, en: sesame oil}
aliases: [simsim oil]
unit: ml
grams: {ml: 0.92}
contains: [sesame]
families: [oil]
substitutes: [vegetable_oil]
nutrients: {source: usda-sr:04058, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
