name: {fr: origan, en: oregano}
unit: g
grams: {tsp: 1, sprig: 0.5}
sold: {by: seasoning}
families: [herb]
substitutes: [thyme]
nutrients: {source: usda-sr:02027, kcal: 265, protein: 9, fat: 4.28, carbohydrate: 68.92}
