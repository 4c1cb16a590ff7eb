name: {fr: maquereau, en: mackerel}
plural: {fr: maquereaux, en: mackerel}
aliases: [chinchard, horse mackerel, ماكريل, إسقمري, titus, mpiodi, thomson]
local_names: {NG: titus}
unit: g
grams: {piece: 300, slice: 100}
sold: {by: weight, size: 250}
edible: 0.6
contains: [fish]
families: [fresh_fish, oily_fish, mackerel]
substitutes: [sardine, mullet, tofu]
cheaper: [bonga, sardine]
nutrients: {source: usda-sr:15050, kcal: 158, protein: 20.07, fat: 7.89, carbohydrate: 0}
