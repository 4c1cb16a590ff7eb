name: {fr: blanc d’œuf, en: egg white}
plural: {fr: blancs d’œufs, en: egg whites}
unit: piece
grams: {piece: 33, ml: 1.01}
sold: {by: piece}
components: [egg]
nutrients: {source: usda-sr:01124, kcal: 52, protein: 10.9, fat: 0.17, carbohydrate: 0.73}
