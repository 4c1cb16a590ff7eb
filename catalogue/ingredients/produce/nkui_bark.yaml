name: {fr: écorce de nkui, en: nkui bark}
aliases: [nkui, triumfetta]
local_names: {CM: nkui}
unit: g
sold: {by: weight, size: 100}
edible: 0.1
families: [mucilaginous]
substitutes: [okra, jute_leaves]
nutrients: {source: usda-sr:11278, kcal: 33, protein: 1.93, fat: 0.19, carbohydrate: 7.45, estimate: true}
