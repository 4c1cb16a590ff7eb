name: {fr: pain rond, en: round loaf}
plural: {fr: pains ronds, en: round loaves}
aliases: [khobz, round bread]
local_names: {MA: khobz}
unit: piece
grams: {piece: 250, slice: 40}
sold: {by: piece}
families: [bread]
components: [wheat_flour]
starch: true
substitutes: [baguette, pita]
nutrients: {source: usda-sr:18033, kcal: 271, protein: 8.8, fat: 3.5, carbohydrate: 50, estimate: true}
