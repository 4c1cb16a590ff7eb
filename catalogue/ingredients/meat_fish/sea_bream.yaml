name: {fr: dorade, en: sea bream}
plural: {fr: dorades, en: sea bream}
aliases: [daurade, pageot, bream, دنيس, وراطة]
unit: g
grams: {piece: 450, slice: 150}
sold: {by: weight, size: 250}
edible: 0.55
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [red_snapper, tilapia, tofu]
cheaper: [bonga, mackerel, tilapia]
nutrients: {source: usda-sr:15090, kcal: 105, protein: 18.88, fat: 2.73, carbohydrate: 0, estimate: true}
