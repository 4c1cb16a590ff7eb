name: {fr: pêche, en: peach}
plural: {fr: pêches, en: peaches}
aliases: [nectarine]
unit: piece
grams: {piece: 150}
sold: {by: piece, bulk: true}
edible: 0.95
families: [fruit]
substitutes: [mango, apricot]
nutrients: {source: usda-sr:09236, kcal: 39, protein: 0.91, fat: 0.25, carbohydrate: 9.54}
