name: {fr: vin de palme, en: palm wine}
aliases: [bandji, matango]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 500}
contains: [alcohol]
families: [palm, wine]
substitutes: [white_wine, sparkling_water]
nutrients: {source: usda-sr:14003, kcal: 43, protein: 0.46, fat: 0, carbohydrate: 3.55, estimate: true}
