name: {fr: betterave, en: beetroot}
plural: {fr: betteraves, en: beetroots}
aliases: [beet, barba, beterave, bettrave, beet root, شمندر, بنجر, باربا]
unit: piece
grams: {piece: 150, ml: 0.67}
sold: {by: piece, bulk: true}
edible: 0.85
families: [vegetable]
substitutes: [carrot]
nutrients: {source: usda-sr:11080, kcal: 43, protein: 1.61, fat: 0.17, carbohydrate: 9.56}
