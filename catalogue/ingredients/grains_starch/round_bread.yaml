name: {fr: pain rond, en: round loaf}
plural: {fr: pains ronds, en: round loaves}
aliases: [khobz, round bread]
unit: piece
grams: {piece: 250, slice: 40}
contains: [gluten]
families: [bread]
starch: true
substitutes: [baguette, pita]
nutrients: {source: usda-sr:18033, kcal: 271, protein: 8.8, fat: 3.5, carbohydrate: 50, estimate: true}
