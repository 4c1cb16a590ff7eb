name: {fr: avocat, en: avocado}
plural: {fr: avocats, en: avocados}
aliases: [avocado pear, parachichi, avoca, avacado]
unit: piece
grams: {piece: 200}
edible: 0.74
substitutes: [safou, cucumber]
nutrients: {source: usda-sr:09037, kcal: 160, protein: 2, fat: 14.66, carbohydrate: 8.53}
