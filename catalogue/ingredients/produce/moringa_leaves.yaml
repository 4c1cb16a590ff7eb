name: {fr: feuilles de moringa, en: moringa leaves}
aliases: [moringa, nébéday, zogale, brèdes mouroum]
local_names: {MU: brèdes mouroum, NE: kopto, NG: zogale, SN: nébéday}
unit: g
grams: {bunch: 150}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable]
substitutes: [spinach, kale]
nutrients: {source: usda-sr:11222, kcal: 64, protein: 9.4, fat: 1.4, carbohydrate: 8.28}
