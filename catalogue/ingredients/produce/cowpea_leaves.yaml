name: {fr: feuilles de niébé, en: cowpea leaves}
aliases: [feuilles de haricot, bean leaves, kunde]
local_names: {KE: kunde}
unit: g
grams: {bunch: 200}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, green_vegetable, vegetable, cowpea]
substitutes: [spinach, kale]
nutrients: {source: usda-sr:11201, kcal: 29, protein: 4.1, fat: 0.25, carbohydrate: 4.82}
