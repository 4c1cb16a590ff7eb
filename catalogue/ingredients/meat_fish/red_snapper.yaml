name: {fr: vivaneau, en: red snapper}
plural: {fr: vivaneaux, en: red snapper}
aliases: [snapper, carpe rouge, bourzwa]
local_names: {CI: carpe rouge, SC: bourzwa}
unit: g
grams: {piece: 700}
sold: {by: weight, size: 250}
edible: 0.55
contains: [fish]
families: [fresh_fish, white_fish, carp]
substitutes: [sea_bream, grouper, tofu]
cheaper: [mackerel, tilapia, bonga]
nutrients: {source: usda-sr:15101, kcal: 100, protein: 20.51, fat: 1.34, carbohydrate: 0}
