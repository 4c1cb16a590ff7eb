name: {fr: feuilles de manioc, en: cassava leaves}
aliases: [feuille de manioc, cassava leaf, pondu, saka-saka, sombe]
local_names: {AO: kizaka, BI: isombe, CD: pondu, CF: ngoundja, CG: saka-saka, MG: ravitoto, RW: isombe, TZ: kisamvu}
unit: g
grams: {bunch: 300}
sold: {by: bunch}
families: [leafy_green, cassava, green_vegetable, vegetable]
min_cook_minutes: 30
substitutes: [kale, spinach]
nutrients: {source: usda-sr:11597, kcal: 74, protein: 5.85, fat: 1.1, carbohydrate: 14.1, estimate: true}
