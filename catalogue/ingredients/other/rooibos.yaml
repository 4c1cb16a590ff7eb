name: {fr: rooibos, en: rooibos}
aliases: [thé rouge, redbush tea]
unit: g
grams: {tsp: 2, sachet: 2.5}
sold: {by: packet, size: 100}
edible: 0.01
substitutes: [black_tea]
nutrients: {source: usda-sr:14381, kcal: 1, protein: 0, fat: 0, carbohydrate: 0.2, estimate: true}
