name: {fr: brandy, en: brandy}
aliases: [cognac, eau-de-vie]
unit: ml
grams: {ml: 0.94}
sold: {by: bottle, size: 329}
contains: [alcohol]
families: [grape, wine]
substitutes: [rum, black_tea]
nutrients: {source: usda-sr:14037, kcal: 231, protein: 0, fat: 0, carbohydrate: 0, estimate: true}
