name: {fr: maniguette, en: grains of paradise}
aliases: [graines de paradis, alligator pepper, atare]
local_names: {GH: efom wisa, NG: alligator pepper}
unit: g
grams: {tsp: 2.8}
sold: {by: seasoning}
families: [peppercorn, any_pepper]
substitutes: [black_pepper, cardamom]
nutrients: {source: usda-sr:02006, kcal: 311, protein: 10.76, fat: 6.7, carbohydrate: 68.47, estimate: true}
