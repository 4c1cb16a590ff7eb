name: {fr: smen, en: smen}
aliases: [beurre rance, fermented butter]
unit: g
grams: {tbsp: 12.8}
contains: [milk]
families: [butter]
substitutes: [ghee, butter, olive_oil]
nutrients: {source: usda-sr:01003, kcal: 876, protein: 0.28, fat: 99.48, carbohydrate: 0, estimate: true}
