name: {fr: huile de palme, en: palm oil}
aliases: [huile rouge, red palm oil, diwtir]
unit: ml
grams: {ml: 0.92}
families: [palm, palm_oil, oil]
substitutes: [vegetable_oil]
nutrients: {source: usda-sr:04055, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
