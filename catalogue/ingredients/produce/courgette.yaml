name: {fr: courgette, en: courgette}
plural: {fr: courgettes, en: courgettes}
aliases: [zucchini, baby marrow, courgete, corgette, كوسة, كوسا, قرع أخضر, قرعة خضراء]
unit: piece
grams: {piece: 200, ml: 0.54}
sold: {by: piece, bulk: true}
edible: 0.95
families: [squash, green_vegetable, vegetable]
substitutes: [chayote, bottle_gourd]
nutrients: {source: usda-sr:11477, kcal: 17, protein: 1.21, fat: 0.32, carbohydrate: 3.11}
