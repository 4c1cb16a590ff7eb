name: {fr: feuilles d’eru, en: eru leaves}
aliases: [gnetum, okazi, ukazi, afang leaves, feuilles d’okok, feuilles de koko, fumbwa, okok leaves, eru]
local_names: {CD: fumbwa, CF: feuilles de koko, CG: feuilles de koko, CM: okok, GA: nkumu, NG: okazi}
unit: g
grams: {bunch: 100}
sold: {by: weight, size: 100}
families: [leafy_green, green_vegetable, vegetable]
substitutes: [kale, spinach]
nutrients: {source: usda-sr:11597, kcal: 74, protein: 5.85, fat: 1.1, carbohydrate: 14.1, estimate: true}
