name: {fr: feuilles de sorgho séchées, en: dried sorghum leaves}
aliases: [feuilles de sorgho, sorghum leaves, waakye leaves, feuilles de waakye, tiges de sorgho, sorghum stalks, millet leaves]
local_names: {GH: waakye leaves}
unit: g
grams: {piece: 3, bunch: 30}
sold: {by: bunch}
edible: 0.01
families: [sorghum]
nutrients: {source: usda-sr:11418, kcal: 19, protein: 3.15, fat: 0.4, carbohydrate: 2.33, estimate: true}
