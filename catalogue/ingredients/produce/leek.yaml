name: {fr: poireau, en: leek}
plural: {fr: poireaux, en: leeks}
aliases: [poirot, كراث, كرات]
unit: piece
grams: {piece: 180, ml: 0.62}
sold: {by: piece, bulk: true}
edible: 0.6
families: [onion, vegetable]
substitutes: [spring_onion, onion]
cheaper: [onion]
nutrients: {source: usda-sr:11246, kcal: 61, protein: 1.5, fat: 0.3, carbohydrate: 14.15}
