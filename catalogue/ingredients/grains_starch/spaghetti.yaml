name: {fr: spaghettis, en: spaghetti}
unit: g
contains: [gluten]
families: [pasta]
starch: true
substitutes: [macaroni, vermicelli, rice]
nutrients: {source: usda-sr:20420, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
