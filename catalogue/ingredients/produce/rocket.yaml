name: {fr: roquette, en: rocket}
aliases: [arugula, gargir, جرجير]
local_names: {EG: gargir, SD: gargir}
unit: g
grams: {bunch: 100, ml: 0.09}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable]
substitutes: [watercress, lettuce]
nutrients: {source: usda-sr:11959, kcal: 25, protein: 2.58, fat: 0.66, carbohydrate: 3.65}
