name: {fr: citron vert, en: lime}
plural: {fr: citrons verts, en: limes}
aliases: [ndimu]
unit: piece
grams: {piece: 67, slice: 8, tbsp: 33}
edible: 0.55
families: [lemon, citrus]
substitutes: [lemon]
nutrients: {source: usda-sr:09159, kcal: 30, protein: 0.7, fat: 0.2, carbohydrate: 10.54}
