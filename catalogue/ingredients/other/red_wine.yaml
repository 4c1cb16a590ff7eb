name: {fr: vin rouge, en: red wine}
unit: ml
grams: {ml: 0.99}
contains: [alcohol]
substitutes: [water, vinegar]
nutrients: {source: usda-sr:14096, kcal: 85, protein: 0.07, fat: 0, carbohydrate: 2.61}
