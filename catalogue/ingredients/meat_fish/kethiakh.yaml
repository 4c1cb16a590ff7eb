name: {fr: kéthiakh, en: kethiakh}
aliases: [kétiakh, keccax]
local_names: {SN: kéthiakh}
unit: g
grams: {piece: 80}
sold: {by: weight, size: 100}
edible: 0.7
contains: [fish]
families: [cured_fish, oily_fish, sardine, herring]
substitutes: [smoked_fish, dried_fish, soumbala]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
