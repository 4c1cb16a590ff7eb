name: {fr: feuilles de courge, en: pumpkin leaves}
aliases: [feuilles de citrouille, chibwabwa, muboora, seveve]
local_names: {MW: nkhwani, ZM: chibwabwa, ZW: muboora}
unit: g
grams: {bunch: 250}
sold: {by: bunch}
edible: 0.8
families: [leafy_green, squash, pumpkin, green_vegetable, vegetable]
substitutes: [chard, spinach]
nutrients: {source: usda-sr:11418, kcal: 19, protein: 3.15, fat: 0.4, carbohydrate: 2.33}
