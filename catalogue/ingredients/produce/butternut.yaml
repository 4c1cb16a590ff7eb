name: {fr: courge butternut, en: butternut squash}
aliases: [butternut, doubeurre]
unit: g
grams: {piece: 1000, ml: 0.69}
sold: {by: piece}
edible: 0.84
families: [squash, pumpkin, vegetable]
substitutes: [pumpkin, sweet_potato]
cheaper: [pumpkin]
nutrients: {source: usda-sr:11485, kcal: 45, protein: 1, fat: 0.1, carbohydrate: 11.69}
