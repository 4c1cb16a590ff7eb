name: {fr: asperge, en: asparagus}
plural: {fr: asperges, en: asparagus}
aliases: [asparagus spears]
unit: g
grams: {piece: 16, bunch: 450, ml: 0.56}
sold: {by: bunch}
edible: 0.75
families: [green_vegetable, vegetable]
substitutes: [broccoli]
nutrients: {source: usda-sr:11011, kcal: 20, protein: 2.2, fat: 0.12, carbohydrate: 3.88}
