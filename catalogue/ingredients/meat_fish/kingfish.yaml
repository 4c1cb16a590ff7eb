name: {fr: thazard, en: kingfish}
aliases: [king mackerel, nguru]
unit: g
grams: {slice: 180}
sold: {by: weight, size: 250}
edible: 0.85
contains: [fish]
families: [fresh_fish, oily_fish, mackerel]
substitutes: [fresh_tuna, mackerel, tofu]
cheaper: [mackerel]
nutrients: {source: usda-sr:15049, kcal: 105, protein: 20.28, fat: 2, carbohydrate: 0}
