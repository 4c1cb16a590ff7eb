name: {fr: saumon, en: salmon}
aliases: [pavé de saumon, filet de saumon, salmon fillet, salmon steak]
unit: g
grams: {piece: 150, slice: 150}
sold: {by: weight, size: 250}
contains: [fish]
families: [fresh_fish, oily_fish, salmon]
substitutes: [trout, fresh_tuna, mackerel]
cheaper: [mackerel]
nutrients: {source: usda-sr:15236, kcal: 208, protein: 20.42, fat: 13.42, carbohydrate: 0}
