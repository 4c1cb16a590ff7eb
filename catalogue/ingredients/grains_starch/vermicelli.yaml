name: {fr: vermicelles, en: vermicelli}
aliases: [cheveux d’ange, angel hair, chaariya]
unit: g
grams: {ml: 0.4}
contains: [gluten]
families: [pasta, noodle, vermicelli]
starch: true
substitutes: [spaghetti, orzo, broken_rice]
nutrients: {source: usda-sr:20420, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
