name: {fr: mangue, en: mango}
plural: {fr: mangues, en: mangoes}
aliases: [embe, مانجو]
unit: piece
grams: {piece: 400, ml: 0.98}
sold: {by: piece, bulk: true}
edible: 0.7
families: [mango, fruit]
substitutes: [papaya, pineapple]
nutrients: {source: usda-sr:09176, kcal: 60, protein: 0.82, fat: 0.38, carbohydrate: 14.98}
