name: {fr: vin blanc, en: white wine}
aliases: [vin blanc sec, dry white wine]
unit: ml
grams: {ml: 0.99}
sold: {by: bottle, size: 742.5}
contains: [alcohol]
families: [grape, wine]
substitutes: [water]
nutrients: {source: usda-sr:14106, kcal: 82, protein: 0.07, fat: 0, carbohydrate: 2.6}
