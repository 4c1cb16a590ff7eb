name: {fr: huile végétale, en: vegetable oil}
aliases: [huile, oil, huile de tournesol, sunflower oil, cooking oil]
unit: ml
grams: {ml: 0.92}
families: [sunflower, oil]
staple: true
substitutes: [olive_oil, coconut_oil]
nutrients: {source: usda-sr:04506, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
