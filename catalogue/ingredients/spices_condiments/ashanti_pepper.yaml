name: {fr: poivre des Ashantis, en: Ashanti pepper}
aliases: [uziza seeds, graines d’uziza, masoro, iyere]
local_names: {NG: uziza seeds}
unit: g
grams: {tsp: 2.3}
sold: {by: seasoning}
families: [peppercorn, any_pepper]
substitutes: [black_pepper, allspice]
nutrients: {source: usda-sr:02030, kcal: 251, protein: 10.39, fat: 3.26, carbohydrate: 63.95, estimate: true}
