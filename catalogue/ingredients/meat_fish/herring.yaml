name: {fr: hareng, en: herring}
plural: {fr: harengs, en: herrings}
unit: g
grams: {piece: 200}
sold: {by: weight, size: 250}
edible: 0.6
contains: [fish]
families: [fresh_fish, oily_fish, herring]
substitutes: [sardine, mackerel]
nutrients: {source: usda-sr:15039, kcal: 158, protein: 17.96, fat: 9.04, carbohydrate: 0}
