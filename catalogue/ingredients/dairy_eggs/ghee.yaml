name: {fr: ghee, en: ghee}
aliases: [beurre clarifié, clarified butter, samli, samna, subag]
unit: g
grams: {tbsp: 12.8}
contains: [milk]
families: [butter]
substitutes: [butter, vegetable_oil]
nutrients: {source: usda-sr:01003, kcal: 876, protein: 0.28, fat: 99.48, carbohydrate: 0}
