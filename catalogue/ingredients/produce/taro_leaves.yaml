name: {fr: feuilles de taro, en: taro leaves}
aliases: [cocoyam leaves, feuilles de macabo, kontomire, brèdes songe]
local_names: {CM: feuilles de macabo, GH: kontomire, MU: brèdes songe}
unit: g
grams: {bunch: 250, piece: 25}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, taro, green_vegetable, vegetable]
min_cook_minutes: 30
substitutes: [spinach, chard]
nutrients: {source: usda-sr:11520, kcal: 42, protein: 4.98, fat: 0.74, carbohydrate: 6.7}
