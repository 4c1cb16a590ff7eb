name: {fr: feuilles de gboma, en: gboma leaves}
aliases: [gboma]
local_names: {BJ: gboma, TG: gboma}
unit: g
grams: {bunch: 250}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, aubergine, green_vegetable, vegetable]
min_cook_minutes: 10
substitutes: [spinach, chard]
nutrients: {source: usda-sr:11003, kcal: 23, protein: 2.46, fat: 0.33, carbohydrate: 4.02, estimate: true}
