name: {fr: poivre noir, en: black pepper}
aliases: [poivre, peppercorns, poivre en grains, poivre du moulin, poivre en poudre, black peppercorns, cracked black pepper, فلفل أسود, إبزار, فلفل أكحل, pilipili manga, ibzar]
unit: g
grams: {tsp: 2.3}
sold: {by: seasoning}
families: [peppercorn, any_pepper]
staple: true
substitutes: [white_pepper, grains_of_paradise]
nutrients: {source: usda-sr:02030, kcal: 251, protein: 10.39, fat: 3.26, carbohydrate: 63.95}
