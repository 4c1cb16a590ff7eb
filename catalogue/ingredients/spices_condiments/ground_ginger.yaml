name: {fr: gingembre moulu, en: ground ginger}
aliases: [gingembre en poudre, skinjbir, ginger powder, poudre de gingembre, سكنجبير, زنجبيل مطحون, skinjebir, skenjbir, dry ginger, dried ginger]
local_names: {MA: skinjbir}
unit: g
grams: {tsp: 1.8}
sold: {by: seasoning}
families: [ginger]
staple: true
substitutes: [ginger]
nutrients: {source: usda-sr:02021, kcal: 335, protein: 8.98, fat: 4.24, carbohydrate: 71.62}
