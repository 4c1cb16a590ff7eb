name: {fr: poisson fermenté, en: fermented fish}
aliases: [guedj, guedji, adjuevan, adjovan, momoni, lanhouin, guédge]
local_names: {BJ: lanhouin, CI: adjuevan, GH: momoni, SN: guedj, TG: lanhouin}
unit: g
grams: {piece: 40}
sold: {by: weight, size: 50}
edible: 0.8
contains: [fish]
families: [cured_fish]
substitutes: [dried_fish, salt_cod, soumbala]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
