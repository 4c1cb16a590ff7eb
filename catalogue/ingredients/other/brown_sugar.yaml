name: {fr: sucre roux, en: brown sugar}
aliases: [cassonade, light brown sugar, dark brown sugar, demerara sugar, vergeoise]
unit: g
grams: {tsp: 4.6}
sold: {by: weight, size: 500}
families: [sugar]
substitutes: [sugar, honey]
cheaper: [sugar]
nutrients: {source: usda-sr:19334, kcal: 380, protein: 0.12, fat: 0, carbohydrate: 98.09}
