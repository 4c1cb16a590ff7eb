name: {fr: canard, en: duck}
unit: g
grams: {piece: 2000}
edible: 0.65
contains: [meat]
families: [poultry]
substitutes: [guinea_fowl, chicken_thigh]
nutrients: {source: usda-sr:05139, kcal: 404, protein: 11.49, fat: 39.34, carbohydrate: 0}
