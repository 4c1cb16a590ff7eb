name: {fr: noix de palme, en: palm nuts}
aliases: [graines de palme, palm fruit]
unit: g
grams: {piece: 10}
edible: 0.3
families: [palm, seed, palm_oil, palm_nut]
substitutes: [palm_nut_pulp]
nutrients: {source: usda-sr:12104, kcal: 354, protein: 3.33, fat: 33.49, carbohydrate: 15.23, estimate: true}
