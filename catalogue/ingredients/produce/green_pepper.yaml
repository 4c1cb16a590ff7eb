name: {fr: poivron vert, en: green pepper}
plural: {fr: poivrons verts, en: green peppers}
aliases: [green bell pepper, pilipili hoho, فلفل أخضر, hoho]
local_names: {KE: hoho, TZ: pilipili hoho}
unit: piece
grams: {piece: 150, ml: 0.76}
sold: {by: piece, bulk: true}
edible: 0.82
families: [sweet_pepper, any_pepper, vegetable]
substitutes: [red_pepper]
nutrients: {source: usda-sr:11333, kcal: 20, protein: 0.86, fat: 0.17, carbohydrate: 4.64}
