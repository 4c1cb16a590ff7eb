name: {fr: poivre blanc, en: white pepper}
aliases: [poivre de Penja, Penja pepper]
unit: g
grams: {tsp: 2.4}
families: [peppercorn, any_pepper]
staple: true
substitutes: [black_pepper]
nutrients: {source: usda-sr:02032, kcal: 296, protein: 10.4, fat: 2.12, carbohydrate: 68.61}
