name: {fr: thé noir, en: black tea}
aliases: [majani ya chai, tea, tea bag, tea leaves, شاي]
unit: g
grams: {tsp: 2, sachet: 2}
sold: {by: packet, size: 100}
edible: 0.01
families: [tea, caffeine]
substitutes: [rooibos, green_tea]
nutrients: {source: usda-sr:14355, kcal: 1, protein: 0, fat: 0, carbohydrate: 0.3, estimate: true}
