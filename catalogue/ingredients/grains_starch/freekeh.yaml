name: {fr: frik, en: freekeh}
aliases: [blé vert concassé, farik, فريك]
unit: g
grams: {ml: 0.68}
sold: {by: weight, size: 250}
contains: [gluten]
starch: true
substitutes: [bulgur, broken_rice]
cheaper: [bulgur]
nutrients: {source: usda-sr:20012, kcal: 342, protein: 12.29, fat: 1.33, carbohydrate: 75.87, estimate: true}
