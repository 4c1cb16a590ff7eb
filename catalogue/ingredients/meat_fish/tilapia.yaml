name: {fr: tilapia, en: tilapia}
plural: {fr: tilapias, en: tilapia}
aliases: [chambo, ngege, بلطي]
local_names: {BF: carpe, CI: carpe, ML: carpe, MW: chambo}
unit: g
grams: {piece: 450, slice: 150}
sold: {by: weight, size: 250}
edible: 0.5
contains: [fish]
families: [fresh_fish, white_fish, carp]
substitutes: [sea_bream, white_fish_fillet, tofu]
cheaper: [mackerel]
nutrients: {source: usda-sr:15261, kcal: 96, protein: 20.08, fat: 1.7, carbohydrate: 0}
