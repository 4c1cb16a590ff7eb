name: {fr: coing, en: quince}
plural: {fr: coings, en: quinces}
aliases: [sfarjel, سفرجل]
unit: piece
grams: {piece: 280}
sold: {by: piece, bulk: true}
edible: 0.65
families: [fruit]
substitutes: [pear, apple]
nutrients: {source: usda-sr:09296, kcal: 57, protein: 0.4, fat: 0.1, carbohydrate: 15.3}
