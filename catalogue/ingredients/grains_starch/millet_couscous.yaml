name: {fr: couscous de mil, en: millet couscous}
aliases: [thiéré, cere]
local_names: {ML: bassi, SN: thiéré}
unit: g
grams: {ml: 0.7}
sold: {by: weight, size: 500}
families: [millet, couscous]
starch: true
substitutes: [fonio, couscous]
nutrients: {source: usda-sr:20031, kcal: 378, protein: 11.02, fat: 4.22, carbohydrate: 72.85, estimate: true}
