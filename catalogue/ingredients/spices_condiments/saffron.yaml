name: {fr: safran, en: saffron}
aliases: [zaafrane, safron, زعفران]
unit: g
grams: {tsp: 0.7}
sold: {by: seasoning}
substitutes: [turmeric]
nutrients: {source: usda-sr:02037, kcal: 310, protein: 11.43, fat: 5.85, carbohydrate: 65.37}
