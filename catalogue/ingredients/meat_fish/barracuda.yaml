name: {fr: barracuda, en: barracuda}
unit: g
grams: {piece: 1500, slice: 180}
sold: {by: weight, size: 250}
edible: 0.65
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [kingfish, mackerel]
nutrients: {source: usda-sr:15049, kcal: 105, protein: 20.28, fat: 2, carbohydrate: 0, estimate: true}
