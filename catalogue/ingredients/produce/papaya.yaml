name: {fr: papaye, en: papaya}
plural: {fr: papayes, en: papayas}
aliases: [pawpaw]
unit: piece
grams: {piece: 900, slice: 150, ml: 0.93}
sold: {by: piece}
edible: 0.65
families: [papaya, fruit]
substitutes: [mango, melon]
nutrients: {source: usda-sr:09226, kcal: 43, protein: 0.47, fat: 0.26, carbohydrate: 10.82}
