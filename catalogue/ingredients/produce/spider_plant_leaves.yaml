name: {fr: feuilles de cléome, en: African spider plant leaves}
aliases: [cléome, spider plant, sagaa, saget, nyevhe]
local_names: {KE: sagaa, ZW: nyevhe}
unit: g
grams: {bunch: 200}
sold: {by: bunch}
edible: 0.8
families: [leafy_green, green_vegetable, vegetable, bitter_vegetable]
min_cook_minutes: 10
substitutes: [kale, amaranth_leaves]
nutrients: {source: usda-sr:11270, kcal: 27, protein: 2.86, fat: 0.42, carbohydrate: 4.67, estimate: true}
