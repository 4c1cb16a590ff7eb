name: {fr: riz long, en: long-grain rice}
aliases: [riz, rice, riz blanc, white rice, riz parfumé]
unit: g
grams: {ml: 0.78}
families: [rice]
starch: true
substitutes: [basmati_rice, parboiled_rice, broken_rice]
nutrients: {source: usda-sr:20444, kcal: 365, protein: 7.13, fat: 0.66, carbohydrate: 79.95}
