name: {fr: pâte de dattes, en: date paste}
aliases: [ghars, agwa, عجوة, غرس, ghers]
local_names: {DZ: ghars, EG: agwa}
unit: g
grams: {tbsp: 19}
sold: {by: weight, size: 250}
families: [nuts_or_dried_fruit, date, dried_fruit, fruit]
substitutes: [dates, dried_figs]
nutrients: {source: usda-sr:09087, kcal: 282, protein: 2.45, fat: 0.39, carbohydrate: 75.03}
