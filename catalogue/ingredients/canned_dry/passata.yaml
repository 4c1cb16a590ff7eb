name: {fr: coulis de tomate, en: passata}
aliases: [purée de tomate, pulpe de tomate, tomato passata]
unit: g
grams: {ml: 1.04, tin: 400}
sold: {by: jar, size: 500}
components: [tomato]
substitutes: [tinned_tomatoes, tomato]
nutrients: {source: usda-sr:11547, kcal: 38, protein: 1.65, fat: 0.21, carbohydrate: 8.98}
