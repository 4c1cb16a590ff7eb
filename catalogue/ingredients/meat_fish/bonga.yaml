name: {fr: ethmalose, en: bonga}
plural: {fr: ethmaloses, en: bonga}
aliases: [bonga shad, yaboy, sardinelle, yaboye]
local_names: {GN: bonga, MR: yaboy, SN: yaboy}
unit: g
grams: {piece: 220}
sold: {by: weight, size: 250}
edible: 0.55
contains: [fish]
families: [fresh_fish, oily_fish, sardine, herring]
substitutes: [sardine, mackerel]
nutrients: {source: usda-sr:15039, kcal: 158, protein: 17.96, fat: 9.04, carbohydrate: 0, estimate: true}
