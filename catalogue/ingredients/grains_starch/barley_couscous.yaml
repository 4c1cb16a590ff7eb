name: {fr: couscous d’orge, en: barley couscous}
aliases: [belboula, malthouth, بلبولة, ملثوث]
local_names: {MA: belboula, TN: malthouth}
unit: g
grams: {ml: 0.73}
sold: {by: weight, size: 500}
contains: [gluten]
families: [barley, couscous]
starch: true
substitutes: [couscous, millet_couscous]
nutrients: {source: usda-sr:20005, kcal: 352, protein: 9.91, fat: 1.16, carbohydrate: 77.72, estimate: true}
