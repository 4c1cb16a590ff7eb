name: {fr: fonio, en: fonio}
aliases: [acha, findi]
local_names: {GM: findi, NG: acha}
unit: g
grams: {ml: 0.75}
sold: {by: weight, size: 500}
starch: true
substitutes: [millet_couscous, couscous]
nutrients: {source: usda-sr:20031, kcal: 378, protein: 11.02, fat: 4.22, carbohydrate: 72.85, estimate: true}
