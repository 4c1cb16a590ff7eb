name: {fr: mangue verte, en: green mango}
plural: {fr: mangues vertes, en: green mangoes}
aliases: [unripe mango]
unit: piece
grams: {piece: 250}
sold: {by: piece, bulk: true}
edible: 0.71
families: [mango, fruit]
substitutes: [apple, green_papaya]
nutrients: {source: usda-sr:09176, kcal: 60, protein: 0.82, fat: 0.38, carbohydrate: 14.98, estimate: true}
