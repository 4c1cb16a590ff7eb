name: {fr: farine de blé, en: plain flour}
aliases: [farine, flour, wheat flour, all-purpose flour]
unit: g
grams: {ml: 0.53}
contains: [gluten]
families: [flour]
starch: true
staple: true
substitutes: [wholemeal_flour, rice_flour]
nutrients: {source: usda-sr:20481, kcal: 364, protein: 10.33, fat: 0.98, carbohydrate: 76.31}
