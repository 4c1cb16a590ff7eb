name: {fr: feuilles de ndolé, en: bitterleaf}
aliases: [bitter leaf, vernonia, vernonie, onugbu, ewuro, ndolé leaves, feuilles amères]
local_names: {CM: feuilles de ndolé}
unit: g
grams: {bunch: 200}
sold: {by: bunch}
families: [leafy_green, green_vegetable, vegetable, bitter_vegetable]
substitutes: [kale, spinach]
nutrients: {source: usda-sr:11022, kcal: 30, protein: 5.3, fat: 0.69, carbohydrate: 3.29, estimate: true}
