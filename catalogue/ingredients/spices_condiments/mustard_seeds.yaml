name: {fr: graines de moutarde, en: mustard seeds}
aliases: [senafich]
unit: g
grams: {tsp: 3.3}
sold: {by: seasoning}
families: [mustard]
substitutes: [mustard, cumin]
nutrients: {source: usda-sr:02024, kcal: 508, protein: 26.08, fat: 36.24, carbohydrate: 28.09}
