name: {fr: feuilles de patate douce, en: sweet potato leaves}
aliases: [feuilles de patate, potato greens, potato leaves, matembele]
local_names: {CD: matembele, CI: feuilles de patate, GN: feuilles de patate, LR: potato greens, ML: feuilles de patate, SL: potato leaves, TZ: matembele, ZM: kalembula}
unit: g
grams: {bunch: 250}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable, sweet_potato, any_potato]
substitutes: [spinach, amaranth_leaves]
nutrients: {source: usda-sr:11505, kcal: 42, protein: 2.49, fat: 0.51, carbohydrate: 8.82}
