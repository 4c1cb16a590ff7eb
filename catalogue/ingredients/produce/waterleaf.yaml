name: {fr: feuilles de waterleaf, en: waterleaf}
aliases: [water leaf, talinum, gbure]
unit: g
grams: {bunch: 300}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable]
substitutes: [spinach, purslane]
nutrients: {source: usda-sr:11427, kcal: 20, protein: 2.03, fat: 0.36, carbohydrate: 3.39, estimate: true}
