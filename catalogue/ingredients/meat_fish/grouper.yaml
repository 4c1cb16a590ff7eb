name: {fr: mérou (thiof), en: grouper}
aliases: [thiof, mennani, mérou]
unit: g
grams: {piece: 1200, slice: 200}
edible: 0.7
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [sea_bream, red_snapper, chicken_thigh]
nutrients: {source: usda-sr:15031, kcal: 92, protein: 19.38, fat: 1.02, carbohydrate: 0}
