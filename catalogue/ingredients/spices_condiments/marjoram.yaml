name: {fr: marjolaine, en: marjoram}
unit: g
grams: {tsp: 0.6, sprig: 0.5}
sold: {by: seasoning}
families: [herb]
substitutes: [oregano, thyme]
nutrients: {source: usda-sr:02023, kcal: 271, protein: 12.66, fat: 7.04, carbohydrate: 60.56}
