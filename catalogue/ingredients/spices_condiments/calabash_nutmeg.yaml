name: {fr: pèbè, en: calabash nutmeg}
aliases: [ehuru, ariwo, fausse muscade, muscade de calebasse]
unit: g
grams: {piece: 1, tsp: 2.2}
substitutes: [nutmeg]
nutrients: {source: usda-sr:02025, kcal: 525, protein: 5.84, fat: 36.31, carbohydrate: 49.29, estimate: true}
