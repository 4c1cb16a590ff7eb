name: {fr: potiron, en: pumpkin}
aliases: [courge, citrouille, giraumon, naajo, squash, يقطين, قرع أحمر, قرع عسلي, قرعة حمراء]
unit: g
grams: {slice: 250, ml: 0.64, piece: 2500}
sold: {by: weight, size: 250}
edible: 0.75
families: [squash, pumpkin, vegetable]
substitutes: [butternut, sweet_potato]
nutrients: {source: usda-sr:11422, kcal: 26, protein: 1, fat: 0.1, carbohydrate: 6.5}
