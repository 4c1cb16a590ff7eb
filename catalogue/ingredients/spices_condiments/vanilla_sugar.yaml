name: {fr: sucre vanillé, en: vanilla sugar}
unit: sachet
grams: {sachet: 7.5, tsp: 4.2}
sold: {by: sachet}
components: [sugar, vanilla_pod]
substitutes: [vanilla_extract, vanilla_pod]
nutrients: {source: usda-sr:19335, kcal: 387, protein: 0, fat: 0, carbohydrate: 99.98, estimate: true}
