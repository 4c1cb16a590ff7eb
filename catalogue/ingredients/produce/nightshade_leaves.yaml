name: {fr: feuilles de morelle africaine, en: African nightshade leaves}
aliases: [morelle, nightshade, managu, njama njama, osuga, huckleberry leaves]
local_names: {CM: njama njama, KE: managu, TZ: mnavu}
unit: g
grams: {bunch: 250}
sold: {by: bunch}
edible: 0.8
families: [leafy_green, green_vegetable, vegetable, bitter_vegetable]
min_cook_minutes: 10
substitutes: [amaranth_leaves, spinach]
nutrients: {source: usda-sr:11003, kcal: 23, protein: 2.46, fat: 0.33, carbohydrate: 4.02, estimate: true}
