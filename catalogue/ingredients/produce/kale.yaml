name: {fr: chou kale, en: kale}
aliases: [chou frisé, collard greens, sukuma wiki, covo, sukuma]
local_names: {ET: gomen, KE: sukuma wiki, TZ: sukuma wiki, UG: sukuma wiki, ZW: covo}
unit: g
grams: {bunch: 250, ml: 0.35}
sold: {by: bunch}
edible: 0.8
families: [leafy_green, cabbage, green_vegetable, vegetable]
substitutes: [chard, cabbage, spinach]
nutrients: {source: usda-sr:11233, kcal: 49, protein: 4.28, fat: 0.93, carbohydrate: 8.75}
