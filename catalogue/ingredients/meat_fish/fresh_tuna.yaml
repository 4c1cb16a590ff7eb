name: {fr: thon frais, en: fresh tuna}
aliases: [steak de thon, tuna steak]
unit: g
grams: {slice: 160}
sold: {by: weight, size: 250}
edible: 0.95
contains: [fish]
families: [fresh_fish, oily_fish, tuna]
substitutes: [kingfish, mackerel, tofu]
cheaper: [mackerel]
nutrients: {source: usda-sr:15127, kcal: 109, protein: 24.4, fat: 0.49, carbohydrate: 0}
