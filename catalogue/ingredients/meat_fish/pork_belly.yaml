name: {fr: poitrine de porc, en: pork belly}
unit: g
grams: {slice: 80}
sold: {by: weight, size: 250}
contains: [meat, pork]
families: [red_meat, pork_fat, fatty_meat]
substitutes: [pork, chicken_thigh]
nutrients: {source: usda-sr:10005, kcal: 518, protein: 9.34, fat: 53.01, carbohydrate: 0}
