name: {fr: jus d’orange, en: orange juice}
unit: ml
grams: {ml: 1.03}
sold: {by: volume, size: 500}
components: [orange]
substitutes: [orange]
nutrients: {source: usda-sr:09206, kcal: 45, protein: 0.7, fat: 0.2, carbohydrate: 10.4}
