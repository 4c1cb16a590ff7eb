name: {fr: feuilles d’oseille, en: sorrel leaves}
aliases: [oseille, feuilles d’oseille de Guinée, feuilles de bissap, roselle leaves, yakuwa, ngai ngai]
local_names: {CD: ngaï-ngaï, CI: feuilles de dah, CM: feuilles de foléré, ML: feuilles de dah, NG: yakuwa, SN: feuilles de bissap}
unit: g
grams: {bunch: 150}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable, hibiscus]
substitutes: [spinach, chard]
nutrients: {source: usda-sr:11616, kcal: 22, protein: 2, fat: 0.7, carbohydrate: 3.2, estimate: true}
