name: {fr: semoule d’orge, en: barley grits}
aliases: [dchicha, tchicha, orge concassée, cracked barley, دشيشة, تشيشة]
local_names: {DZ: tchicha, MA: dchicha}
unit: g
grams: {ml: 0.72}
sold: {by: weight, size: 500}
contains: [gluten]
families: [barley, semolina]
starch: true
substitutes: [bulgur, millet_grits]
nutrients: {source: usda-sr:20004, kcal: 354, protein: 12.48, fat: 2.3, carbohydrate: 73.48, estimate: true}
