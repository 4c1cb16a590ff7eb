name: {fr: feuilles de kinkéliba, en: kinkeliba leaves}
aliases: [kinkéliba, quinquéliba]
unit: g
grams: {tbsp: 2, bunch: 30}
sold: {by: bunch}
edible: 0.01
substitutes: [rooibos, green_tea]
nutrients: {source: usda-sr:14381, kcal: 1, protein: 0, fat: 0, carbohydrate: 0.2, estimate: true}
