name: {fr: feuille de filo, en: filo sheet}
plural: {fr: feuilles de filo, en: filo sheets}
aliases: [phyllo, pâte filo, filo pastry, جلاش]
unit: piece
grams: {piece: 25}
sold: {by: packet, size: 250}
families: [pastry]
components: [wheat_flour]
starch: true
substitutes: [brick_pastry, puff_pastry]
nutrients: {source: usda-sr:18338, kcal: 299, protein: 7.1, fat: 6, carbohydrate: 52.6}
