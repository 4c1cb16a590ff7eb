name: {fr: pain à burger, en: burger bun}
plural: {fr: pains à burger, en: burger buns}
aliases: [pain à hamburger, hamburger bun]
unit: piece
grams: {piece: 55}
sold: {by: piece}
contains: [sesame]
components: [bread_roll, egg]
starch: true
substitutes: [bread_roll]
nutrients: {source: usda-sr:18350, kcal: 278, protein: 9.87, fat: 3.76, carbohydrate: 50.15}
