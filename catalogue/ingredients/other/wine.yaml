name: {fr: vin, en: wine}
aliases: [cooking wine]
unit: ml
grams: {ml: 0.99}
sold: {by: bottle, size: 742.5}
components: [red_wine, white_wine]
substitutes: [water]
nutrients: {source: usda-sr:14084, kcal: 83, protein: 0.07, fat: 0, carbohydrate: 2.72}
