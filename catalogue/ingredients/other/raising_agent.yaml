name: {fr: levure, en: yeast or baking powder}
unit: g
grams: {tsp: 4, sachet: 10}
sold: {by: seasoning}
components: [dried_yeast, baking_powder]
nutrients: {source: usda-sr:18375, kcal: 325, protein: 40.44, fat: 7.61, carbohydrate: 41.22, estimate: true}
