name: {fr: thé vert, en: green tea}
aliases: [thé gunpowder, gunpowder tea, شاي أخضر, أتاي]
unit: g
grams: {tsp: 3, sachet: 2}
sold: {by: packet, size: 100}
edible: 0.01
families: [tea, caffeine]
substitutes: [black_tea]
nutrients: {source: usda-sr:14355, kcal: 1, protein: 0, fat: 0, carbohydrate: 0.3, estimate: true}
