name: {fr: feuilles d’uziza, en: uziza leaves}
aliases: [uziza leaf]
unit: g
grams: {bunch: 50, piece: 2}
sold: {by: bunch}
families: [leafy_green, green_vegetable, vegetable]
substitutes: [rocket, basil]
nutrients: {source: usda-sr:02044, kcal: 23, protein: 3.15, fat: 0.64, carbohydrate: 2.65, estimate: true}
