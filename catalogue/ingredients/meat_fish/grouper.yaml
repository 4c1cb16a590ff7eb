name: {fr: mérou (thiof), en: grouper}
aliases: [thiof, mennani, mérou, مناني, وقار]
local_names: {MR: thiof, SN: thiof}
unit: g
grams: {piece: 1200, slice: 200}
sold: {by: weight, size: 250}
edible: 0.7
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [sea_bream, red_snapper, tofu]
cheaper: [bonga, mullet, mackerel]
nutrients: {source: usda-sr:15031, kcal: 92, protein: 19.38, fat: 1.02, carbohydrate: 0}
