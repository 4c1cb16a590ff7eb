name: {fr: poisson-chat, en: catfish}
aliases: [silure, mâchoiron]
local_names: {BF: silure, CD: ngolo, CI: silure, CM: silure, ML: silure}
unit: g
grams: {piece: 800, slice: 150}
sold: {by: weight, size: 250}
edible: 0.6
contains: [fish]
families: [fresh_fish, white_fish, catfish]
substitutes: [tilapia, white_fish_fillet, tofu]
nutrients: {source: usda-sr:15010, kcal: 95, protein: 16.38, fat: 2.82, carbohydrate: 0}
