name: {fr: brandy, en: brandy}
aliases: [cognac, eau-de-vie]
unit: ml
grams: {ml: 0.94}
contains: [alcohol]
substitutes: [rum, orange]
nutrients: {source: usda-sr:14037, kcal: 231, protein: 0, fat: 0, carbohydrate: 0, estimate: true}
