name: {fr: ananas, en: pineapple}
plural: {fr: ananas, en: pineapples}
aliases: [nanasi, annanas]
unit: piece
grams: {piece: 1400, slice: 150, ml: 1.25}
sold: {by: piece}
edible: 0.55
families: [fruit]
substitutes: [mango, orange]
nutrients: {source: usda-sr:09266, kcal: 50, protein: 0.54, fat: 0.12, carbohydrate: 13.12}
