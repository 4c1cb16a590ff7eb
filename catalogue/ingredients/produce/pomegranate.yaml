name: {fr: grenade, en: pomegranate}
plural: {fr: grenades, en: pomegranates}
aliases: [رمان]
unit: piece
grams: {piece: 280}
sold: {by: piece, bulk: true}
edible: 0.56
families: [fruit]
substitutes: [grapes, orange]
nutrients: {source: usda-sr:09286, kcal: 83, protein: 1.67, fat: 1.17, carbohydrate: 18.7}
