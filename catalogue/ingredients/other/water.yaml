name: {fr: eau, en: water}
aliases: [ماء, maji]
unit: ml
grams: {ml: 1}
shopped: false
nutrients: {source: usda-sr:14411, kcal: 0, protein: 0, fat: 0, carbohydrate: 0}
