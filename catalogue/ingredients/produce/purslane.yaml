name: {fr: pourpier, en: purslane}
aliases: [rejla, rijla, رجلة]
local_names: {MA: rejla}
unit: g
grams: {bunch: 250}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, green_vegetable, vegetable]
substitutes: [spinach, watercress]
nutrients: {source: usda-sr:11427, kcal: 20, protein: 2.03, fat: 0.36, carbohydrate: 3.39}
