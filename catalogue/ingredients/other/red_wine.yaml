name: {fr: vin rouge, en: red wine}
aliases: [dry red wine]
unit: ml
grams: {ml: 0.99}
sold: {by: bottle, size: 742.5}
contains: [alcohol]
families: [grape, wine]
substitutes: [white_wine, water]
nutrients: {source: usda-sr:14096, kcal: 85, protein: 0.07, fat: 0, carbohydrate: 2.61}
