name: {fr: gombo, en: okra}
plural: {fr: gombos, en: okra pods}
aliases: [kandia, kanja, okro, bamia, quiabo, lady’s fingers, بامية, قناوية]
local_names: {GH: okro, TN: gnaouia, TZ: bamia}
unit: g
grams: {piece: 15, ml: 0.47}
sold: {by: weight, size: 250}
edible: 0.88
families: [okra, mucilaginous, green_vegetable, vegetable]
substitutes: [dried_okra, jute_leaves]
nutrients: {source: usda-sr:11278, kcal: 33, protein: 1.93, fat: 0.19, carbohydrate: 7.45}
