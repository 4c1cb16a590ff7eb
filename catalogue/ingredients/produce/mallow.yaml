name: {fr: feuilles de mauve, en: mallow leaves}
aliases: [khobiza, bakoula, mauve, mallow, خبيزة, بقولة]
local_names: {DZ: khobiza, MA: bakoula}
unit: g
grams: {bunch: 350}
sold: {by: bunch}
edible: 0.85
families: [leafy_green, green_vegetable, vegetable]
substitutes: [spinach, chard]
nutrients: {source: usda-sr:11231, kcal: 34, protein: 4.65, fat: 0.25, carbohydrate: 5.8, estimate: true}
