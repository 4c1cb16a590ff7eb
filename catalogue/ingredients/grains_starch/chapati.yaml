name: {fr: chapati, en: chapati}
plural: {fr: chapatis, en: chapatis}
aliases: [chapatti, chapo]
unit: piece
grams: {piece: 80}
sold: {by: piece}
families: [bread]
components: [wheat_flour]
starch: true
substitutes: [pita, round_bread]
nutrients: {source: usda-sr:28306, kcal: 297, protein: 11.25, fat: 7.45, carbohydrate: 46.36}
