name: {fr: tortilla de blé, en: flour tortilla}
plural: {fr: tortillas de blé, en: flour tortillas}
aliases: [tortilla, tortilla wrap]
unit: piece
grams: {piece: 47}
sold: {by: packet, size: 376}
families: [bread]
components: [wheat_flour]
starch: true
substitutes: [chapati, pita]
nutrients: {source: usda-sr:18364, kcal: 301, protein: 8, fat: 6.7, carbohydrate: 51.21}
