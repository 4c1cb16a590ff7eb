name: {fr: cacao en poudre, en: cocoa powder}
aliases: [cacao amer]
unit: g
grams: {tbsp: 5.4}
families: [chocolate]
substitutes: [dark_chocolate]
nutrients: {source: usda-sr:19165, kcal: 228, protein: 19.6, fat: 13.7, carbohydrate: 57.9}
