name: {fr: thym, en: thyme}
aliases: [thym séché, dried thyme, thyme leaves, زعتر, tyme, zaatra]
unit: g
grams: {tsp: 1, sprig: 0.5, bunch: 20}
sold: {by: seasoning}
families: [herb]
staple: true
substitutes: [oregano, rosemary]
nutrients: {source: usda-sr:02042, kcal: 276, protein: 9.11, fat: 7.43, carbohydrate: 63.94}
