name: {fr: café moulu, en: ground coffee}
unit: g
grams: {tbsp: 6}
sold: {by: packet, size: 250}
edible: 0.01
families: [coffee, caffeine]
substitutes: [instant_coffee]
nutrients: {source: usda-sr:14209, kcal: 1, protein: 0.12, fat: 0.02, carbohydrate: 0, estimate: true}
