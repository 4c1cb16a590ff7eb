name: {fr: feuilles d’amarante, en: amaranth leaves}
aliases: [amarante, amaranth, mchicha, biteku-teku, lenga-lenga, efo tete, terere, alefu, folong, borombourou, imbuya]
local_names: {BF: boroboro, BI: lenga-lenga, BJ: fotètè, CD: biteku-teku, CM: folong, GH: alefu, KE: terere, NG: efo tete, TZ: mchicha, ZM: bondwe}
unit: g
grams: {bunch: 250, ml: 0.14}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, green_vegetable, vegetable]
substitutes: [spinach, chard]
nutrients: {source: usda-sr:11003, kcal: 23, protein: 2.46, fat: 0.33, carbohydrate: 4.02}
