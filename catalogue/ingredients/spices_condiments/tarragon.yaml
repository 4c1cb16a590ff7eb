name: {fr: estragon, en: tarragon}
unit: g
grams: {tsp: 0.6, sprig: 1}
sold: {by: seasoning}
families: [herb]
substitutes: [dill, parsley]
nutrients: {source: usda-sr:02041, kcal: 295, protein: 22.77, fat: 7.24, carbohydrate: 50.22}
