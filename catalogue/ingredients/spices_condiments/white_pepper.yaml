name: {fr: poivre blanc, en: white pepper}
aliases: [poivre de Penja, Penja pepper]
local_names: {CM: poivre de penja}
unit: g
grams: {tsp: 2.4}
sold: {by: seasoning}
families: [peppercorn, any_pepper]
staple: true
substitutes: [black_pepper]
cheaper: [black_pepper]
nutrients: {source: usda-sr:02032, kcal: 296, protein: 10.4, fat: 2.12, carbohydrate: 68.61}
