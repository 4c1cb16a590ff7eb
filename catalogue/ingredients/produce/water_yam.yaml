name: {fr: igname ailée, en: water yam}
aliases: [bètè-bètè, igname d’eau, isu ewura]
local_names: {CI: bètè-bètè}
unit: g
grams: {piece: 1200}
sold: {by: piece}
edible: 0.86
families: [yam]
starch: true
min_cook_minutes: 5
substitutes: [yam]
nutrients: {source: usda-sr:11601, kcal: 118, protein: 1.53, fat: 0.17, carbohydrate: 27.88, estimate: true}
