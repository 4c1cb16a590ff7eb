name: {fr: céleri-rave, en: celeriac}
aliases: [celery root]
unit: g
grams: {piece: 700, ml: 0.65}
sold: {by: piece}
edible: 0.85
families: [celery, vegetable]
substitutes: [turnip, parsnip]
nutrients: {source: usda-sr:11141, kcal: 42, protein: 1.5, fat: 0.3, carbohydrate: 9.2}
