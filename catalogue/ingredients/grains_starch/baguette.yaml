name: {fr: baguette, en: baguette}
plural: {fr: baguettes, en: baguettes}
aliases: [french bread, french stick]
unit: piece
grams: {piece: 250, slice: 25}
sold: {by: piece}
families: [bread]
components: [wheat_flour]
starch: true
substitutes: [bread_roll, round_bread]
nutrients: {source: usda-sr:18029, kcal: 289, protein: 11.75, fat: 1.83, carbohydrate: 56.44}
