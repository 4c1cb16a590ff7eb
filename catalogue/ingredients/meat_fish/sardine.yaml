name: {fr: sardine fraîche, en: fresh sardine}
plural: {fr: sardines fraîches, en: fresh sardines}
aliases: [sardine, سردين]
unit: g
grams: {piece: 60}
sold: {by: weight, size: 250}
edible: 0.6
contains: [fish]
families: [fresh_fish, oily_fish, sardine]
substitutes: [mackerel, whitebait]
nutrients: {source: usda-sr:15039, kcal: 158, protein: 17.96, fat: 9.04, carbohydrate: 0, estimate: true}
