name: {fr: feuilles d’oha, en: oha leaves}
aliases: [ora leaves]
local_names: {NG: oha}
unit: g
grams: {bunch: 100}
sold: {by: bunch}
families: [leafy_green, green_vegetable, vegetable]
substitutes: [fluted_pumpkin_leaves, spinach]
nutrients: {source: usda-sr:11201, kcal: 29, protein: 4.1, fat: 0.25, carbohydrate: 4.82, estimate: true}
