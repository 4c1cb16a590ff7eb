name: {fr: ail en poudre, en: garlic powder}
aliases: [ail semoule, poudre d’ail, granulated garlic]
unit: g
grams: {tsp: 3.1}
sold: {by: seasoning}
families: [garlic]
staple: true
substitutes: [garlic]
nutrients: {source: usda-sr:02020, kcal: 331, protein: 16.55, fat: 0.73, carbohydrate: 72.73}
