name: {fr: riz basmati, en: basmati rice}
aliases: [basmati]
unit: g
grams: {ml: 0.78}
sold: {by: weight, size: 500}
families: [rice]
starch: true
substitutes: [rice, parboiled_rice]
cheaper: [broken_rice, rice]
nutrients: {source: usda-sr:20444, kcal: 365, protein: 7.13, fat: 0.66, carbohydrate: 79.95}
