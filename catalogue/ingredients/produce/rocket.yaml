name: {fr: roquette, en: rocket}
aliases: [arugula, gargir]
unit: g
grams: {bunch: 100}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable]
substitutes: [watercress, lettuce]
nutrients: {source: usda-sr:11959, kcal: 25, protein: 2.58, fat: 0.66, carbohydrate: 3.65}
