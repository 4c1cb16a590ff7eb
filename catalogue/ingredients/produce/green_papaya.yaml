name: {fr: papaye verte, en: green papaya}
plural: {fr: papayes vertes, en: green papayas}
aliases: [green pawpaw, unripe papaya]
unit: piece
grams: {piece: 700}
sold: {by: piece}
edible: 0.72
families: [papaya]
substitutes: [chayote, courgette]
nutrients: {source: usda-sr:09226, kcal: 43, protein: 0.47, fat: 0.26, carbohydrate: 10.82, estimate: true}
