name: {fr: margarine, en: margarine}
unit: g
grams: {tbsp: 14}
contains: [milk]
families: [palm, palm_oil, soy]
substitutes: [butter, vegetable_oil]
nutrients: {source: usda-sr:04610, kcal: 717, protein: 0.16, fat: 80.71, carbohydrate: 0.7}
