name: {fr: panais, en: parsnip}
plural: {fr: panais, en: parsnips}
unit: g
grams: {piece: 150, ml: 0.55}
sold: {by: weight, size: 250}
edible: 0.85
families: [vegetable]
substitutes: [carrot, turnip]
nutrients: {source: usda-sr:11298, kcal: 75, protein: 1.2, fat: 0.3, carbohydrate: 17.99}
