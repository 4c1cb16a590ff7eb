name: {fr: cresson, en: watercress}
aliases: [brèdes cresson, anandrano]
unit: g
grams: {bunch: 200, ml: 0.17}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, green_vegetable, vegetable]
substitutes: [rocket, spinach]
nutrients: {source: usda-sr:11591, kcal: 11, protein: 2.3, fat: 0.1, carbohydrate: 1.29}
