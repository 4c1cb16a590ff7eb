name: {fr: truite, en: trout}
plural: {fr: truites, en: trout}
unit: g
grams: {piece: 300}
sold: {by: weight, size: 250}
edible: 0.55
contains: [fish]
families: [fresh_fish, oily_fish]
substitutes: [salmon, mackerel]
cheaper: [mackerel]
nutrients: {source: usda-sr:15240, kcal: 141, protein: 19.94, fat: 6.18, carbohydrate: 0}
