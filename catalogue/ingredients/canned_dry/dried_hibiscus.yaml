name: {fr: fleurs d’hibiscus (bissap), en: dried hibiscus flowers}
aliases: [fleurs de bissap, karkadé, karkadeh, zobo leaves, dried roselle, fleurs d’hibiscus séchées]
unit: g
grams: {tbsp: 3}
edible: 0.05
families: [hibiscus]
substitutes: [rooibos, tamarind]
nutrients: {source: usda-sr:09311, kcal: 49, protein: 0.96, fat: 0.64, carbohydrate: 11.31, estimate: true}
