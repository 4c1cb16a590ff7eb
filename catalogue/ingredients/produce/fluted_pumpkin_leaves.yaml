name: {fr: feuilles d’ugu, en: fluted pumpkin leaves}
aliases: [ugu, ugwu, ugu leaves]
local_names: {CM: okongobong, NG: ugu}
unit: g
grams: {bunch: 250}
sold: {by: bunch}
edible: 0.8
families: [leafy_green, green_vegetable, vegetable]
substitutes: [kale, spinach, pumpkin_leaves]
cheaper: [amaranth_leaves]
nutrients: {source: usda-sr:11418, kcal: 19, protein: 3.15, fat: 0.4, carbohydrate: 2.33, estimate: true}
