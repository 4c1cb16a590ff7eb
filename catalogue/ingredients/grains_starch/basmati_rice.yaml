name: {fr: riz basmati, en: basmati rice}
aliases: [basmati]
unit: g
grams: {ml: 0.78}
families: [rice]
starch: true
substitutes: [rice, parboiled_rice]
nutrients: {source: usda-sr:20444, kcal: 365, protein: 7.13, fat: 0.66, carbohydrate: 79.95}
