name: {fr: sucre roux, en: brown sugar}
aliases: [cassonade]
unit: g
grams: {tsp: 4.6}
families: [sugar]
substitutes: [sugar, honey]
nutrients: {source: usda-sr:19334, kcal: 380, protein: 0.12, fat: 0, carbohydrate: 98.09}
