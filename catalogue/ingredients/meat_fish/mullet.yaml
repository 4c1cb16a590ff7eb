name: {fr: mulet, en: grey mullet}
plural: {fr: mulets, en: grey mullet}
aliases: [muge, mullet, بوري]
unit: g
grams: {piece: 600}
sold: {by: weight, size: 250}
edible: 0.55
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [sea_bream, mackerel, tofu]
cheaper: [bonga]
nutrients: {source: usda-sr:15055, kcal: 117, protein: 19.35, fat: 3.79, carbohydrate: 0}
