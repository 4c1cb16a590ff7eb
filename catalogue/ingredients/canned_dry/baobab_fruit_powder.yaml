name: {fr: poudre de fruit de baobab, en: baobab fruit powder}
aliases: [pain de singe, bouye, pulpe de baobab, gongolez, múcua]
unit: g
grams: {tbsp: 7}
substitutes: [tamarind]
nutrients: {source: usda-sr:09322, kcal: 239, protein: 2.8, fat: 0.6, carbohydrate: 62.5, estimate: true}
