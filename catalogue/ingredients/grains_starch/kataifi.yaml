name: {fr: pâte kadaïf, en: kataifi pastry}
aliases: [kadaïf, kataifi, konafa pastry, كنافة]
unit: g
sold: {by: packet, size: 500}
families: [pastry]
components: [wheat_flour]
starch: true
substitutes: [filo_pastry, vermicelli]
nutrients: {source: usda-sr:18338, kcal: 299, protein: 7.1, fat: 6, carbohydrate: 52.6, estimate: true}
