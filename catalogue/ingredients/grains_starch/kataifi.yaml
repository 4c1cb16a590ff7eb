name: {fr: pâte kadaïf, en: kataifi pastry}
aliases: [kadaïf, kataifi, konafa pastry]
unit: g
contains: [gluten]
families: [pastry]
starch: true
substitutes: [filo_pastry, vermicelli]
nutrients: {source: usda-sr:18338, kcal: 299, protein: 7.1, fat: 6, carbohydrate: 52.6, estimate: true}
