name: {fr: pâte feuilletée, en: puff pastry}
unit: g
grams: {piece: 250}
sold: {by: piece}
families: [pastry]
components: [wheat_flour, butter, margarine]
starch: true
substitutes: [filo_pastry, brick_pastry]
nutrients: {source: usda-sr:18337, kcal: 551, protein: 7.3, fat: 38.1, carbohydrate: 45.1}
