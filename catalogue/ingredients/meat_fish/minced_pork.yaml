name: {fr: porc haché, en: minced pork}
aliases: [ground pork, pork mince]
unit: g
grams: {ml: 0.95}
sold: {by: weight, size: 250}
contains: [meat, pork]
families: [red_meat, minced_meat]
substitutes: [minced_beef, lentils]
nutrients: {source: usda-sr:10219, kcal: 263, protein: 16.88, fat: 21.19, carbohydrate: 0}
