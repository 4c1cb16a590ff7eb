name: {fr: oignon vert, en: spring onion}
plural: {fr: oignons verts, en: spring onions}
aliases: [cébette, ciboule, oignon nouveau, scallion, green onion, بصل أخضر, feuilles d’oignon, ndembi, oignon feuille]
unit: piece
grams: {piece: 20, bunch: 140, sprig: 20, ml: 0.44}
sold: {by: bunch}
edible: 0.95
families: [onion]
substitutes: [leek, shallot, onion]
nutrients: {source: usda-sr:11291, kcal: 32, protein: 1.83, fat: 0.19, carbohydrate: 7.34}
