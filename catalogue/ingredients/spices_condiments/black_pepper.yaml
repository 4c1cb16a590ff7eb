name: {fr: poivre noir, en: black pepper}
aliases: [poivre, peppercorns]
unit: g
grams: {tsp: 2.3}
families: [peppercorn, any_pepper]
staple: true
substitutes: [white_pepper, grains_of_paradise]
nutrients: {source: usda-sr:02030, kcal: 251, protein: 10.39, fat: 3.26, carbohydrate: 63.95}
