name: {fr: pomme, en: apple}
plural: {fr: pommes, en: apples}
aliases: [تفاح]
unit: piece
grams: {piece: 180, ml: 0.58}
sold: {by: piece, bulk: true}
edible: 0.9
families: [fruit]
substitutes: [pear]
nutrients: {source: usda-sr:09003, kcal: 52, protein: 0.26, fat: 0.17, carbohydrate: 13.81}
