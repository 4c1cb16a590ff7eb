name: {fr: capitaine, en: Nile perch}
aliases: [perche du Nil, mbuta, capitain]
local_names: {KE: mbuta, TZ: sangara}
unit: g
grams: {piece: 1200, slice: 200}
sold: {by: weight, size: 250}
edible: 0.75
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [grouper, white_fish_fillet, tofu]
cheaper: [tilapia, catfish, mackerel]
nutrients: {source: usda-sr:15060, kcal: 91, protein: 19.39, fat: 0.92, carbohydrate: 0, estimate: true}
