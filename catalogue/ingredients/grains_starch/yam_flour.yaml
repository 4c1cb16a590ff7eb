name: {fr: farine d’igname, en: yam flour}
aliases: [elubo]
local_names: {NG: elubo}
unit: g
grams: {ml: 0.6}
sold: {by: weight, size: 500}
families: [yam, flour]
starch: true
substitutes: [plantain_flour, cassava_flour]
nutrients: {source: usda-sr:11413, kcal: 357, protein: 6.9, fat: 0.34, carbohydrate: 83.1, estimate: true}
