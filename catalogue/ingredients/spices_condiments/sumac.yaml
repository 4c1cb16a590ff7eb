name: {fr: sumac, en: sumac}
aliases: [summaq, سماق]
unit: g
grams: {tsp: 2.5}
sold: {by: seasoning}
substitutes: [lemon]
nutrients: {source: usda-sr:02028, kcal: 282, protein: 14.14, fat: 12.89, carbohydrate: 53.99, estimate: true}
