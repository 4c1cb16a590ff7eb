name: {fr: poivron rouge, en: red pepper}
plural: {fr: poivrons rouges, en: red peppers}
aliases: [red bell pepper, tatashe, tatase, tattasai]
local_names: {NG: tatashe}
unit: piece
grams: {piece: 160, ml: 0.76}
sold: {by: piece, bulk: true}
edible: 0.82
families: [sweet_pepper, any_pepper, vegetable]
substitutes: [green_pepper]
cheaper: [green_pepper]
nutrients: {source: usda-sr:11821, kcal: 31, protein: 0.99, fat: 0.3, carbohydrate: 6.03}
