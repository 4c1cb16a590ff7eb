name: {fr: tamarin, en: tamarind}
aliases: [dakhar, ukwaju, tsamiya, pulpe de tamarin, tamarind pulp]
unit: g
grams: {tbsp: 15}
families: [tamarind]
substitutes: [lime, lemon]
nutrients: {source: usda-sr:09322, kcal: 239, protein: 2.8, fat: 0.6, carbohydrate: 62.5}
