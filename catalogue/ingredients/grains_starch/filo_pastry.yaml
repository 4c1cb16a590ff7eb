name: {fr: pâte filo, en: filo pastry}
aliases: [phyllo, feuille de filo]
unit: g
grams: {piece: 25}
contains: [gluten]
starch: true
substitutes: [brick_pastry, puff_pastry]
nutrients: {source: usda-sr:18338, kcal: 299, protein: 7.1, fat: 6, carbohydrate: 52.6}
