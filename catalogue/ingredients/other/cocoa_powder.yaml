name: {fr: cacao en poudre, en: cocoa powder}
aliases: [cacao amer, cacao, cocoa, unsweetened cocoa powder, poudre de cacao]
unit: g
grams: {tbsp: 5.4}
sold: {by: packet, size: 250}
families: [chocolate]
substitutes: [dark_chocolate]
nutrients: {source: usda-sr:19165, kcal: 228, protein: 19.6, fat: 13.7, carbohydrate: 57.9}
