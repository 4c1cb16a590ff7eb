name: {fr: avocat, en: avocado}
plural: {fr: avocats, en: avocados}
aliases: [avocado pear, parachichi, avoca, avacado, أفوكادو, ovacado]
unit: piece
grams: {piece: 200, ml: 0.84, slice: 25}
sold: {by: piece}
edible: 0.74
substitutes: [cucumber]
nutrients: {source: usda-sr:09037, kcal: 160, protein: 2, fat: 14.66, carbohydrate: 8.53}
