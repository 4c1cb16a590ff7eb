name: {fr: riz complet, en: brown rice}
aliases: [wholegrain rice, riz brun]
unit: g
grams: {ml: 0.77}
sold: {by: weight, size: 500}
families: [rice]
starch: true
substitutes: [parboiled_rice, rice]
nutrients: {source: usda-sr:20036, kcal: 370, protein: 7.94, fat: 2.92, carbohydrate: 77.24}
