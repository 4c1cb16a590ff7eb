name: {fr: macaronis, en: macaroni}
aliases: [coquillettes, short pasta]
unit: g
grams: {ml: 0.44}
contains: [gluten]
families: [pasta]
starch: true
substitutes: [spaghetti, rice]
nutrients: {source: usda-sr:20499, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
