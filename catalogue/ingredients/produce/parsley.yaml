name: {fr: persil, en: parsley}
aliases: [persil plat, flat-leaf parsley, maadnous, بقدونس, معدنوس, maadnouss, maadnos]
unit: bunch
grams: {bunch: 50, sprig: 1, tbsp: 3.8}
sold: {by: bunch}
families: [parsley, herb]
substitutes: [fresh_coriander]
nutrients: {source: usda-sr:11297, kcal: 36, protein: 2.97, fat: 0.79, carbohydrate: 6.33}
