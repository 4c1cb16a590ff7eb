name: {fr: beurre, en: butter}
aliases: [zebda, siagi]
unit: g
grams: {tbsp: 14.2}
contains: [milk]
families: [butter]
substitutes: [margarine, vegetable_oil, ghee]
nutrients: {source: usda-sr:01145, kcal: 717, protein: 0.85, fat: 81.11, carbohydrate: 0.06}
