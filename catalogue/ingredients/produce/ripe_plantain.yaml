name: {fr: banane plantain mûre, en: ripe plantain}
plural: {fr: bananes plantains mûres, en: ripe plantains}
aliases: [plantain mûr, yellow plantain]
unit: piece
grams: {piece: 270}
sold: {by: piece, bulk: true}
edible: 0.65
families: [plantain]
starch: true
substitutes: [sweet_potato, banana]
nutrients: {source: usda-sr:09277, kcal: 122, protein: 1.3, fat: 0.37, carbohydrate: 31.89}
