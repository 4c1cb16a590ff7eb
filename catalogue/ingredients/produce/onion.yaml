name: {fr: oignon, en: onion}
plural: {fr: oignons, en: onions}
aliases: [soble, basla, kitunguu, oignon jaune, brown onion, yellow onion, white onion, oignon blanc, sweet onion, بصل, بصلة, ognon, onyon]
unit: piece
grams: {piece: 120, ml: 0.74}
sold: {by: piece, bulk: true}
edible: 0.9
families: [onion]
substitutes: [red_onion, shallot, leek]
nutrients: {source: usda-sr:11282, kcal: 40, protein: 1.1, fat: 0.1, carbohydrate: 9.34}
