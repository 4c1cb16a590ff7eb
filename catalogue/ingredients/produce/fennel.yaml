name: {fr: bulbe de fenouil, en: fennel bulb}
plural: {fr: bulbes de fenouil, en: fennel bulbs}
aliases: [fenouil, fennel, besbes, بسباس]
unit: piece
grams: {piece: 280}
sold: {by: piece, bulk: true}
edible: 0.8
families: [anise, fennel, vegetable]
substitutes: [celery, leek]
nutrients: {source: usda-sr:11957, kcal: 31, protein: 1.24, fat: 0.2, carbohydrate: 7.3}
