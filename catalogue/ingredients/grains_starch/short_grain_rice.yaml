name: {fr: riz rond, en: short-grain rice}
aliases: [pudding rice, riz égyptien, egyptian rice, arborio rice, riz arborio, risotto rice, أرز مصري]
unit: g
grams: {ml: 0.84}
sold: {by: weight, size: 500}
families: [rice]
starch: true
substitutes: [broken_rice, rice]
cheaper: [broken_rice]
nutrients: {source: usda-sr:20452, kcal: 358, protein: 6.5, fat: 0.52, carbohydrate: 79.15}
