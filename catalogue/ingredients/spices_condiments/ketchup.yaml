name: {fr: ketchup, en: ketchup}
aliases: [tomato ketchup]
unit: g
grams: {tbsp: 17}
sold: {by: bottle, size: 340}
families: [celery]
components: [tomato, onion, vinegar, sugar]
substitutes: [tomato_paste]
nutrients: {source: usda-sr:11935, kcal: 112, protein: 1.25, fat: 0.18, carbohydrate: 26.23}
