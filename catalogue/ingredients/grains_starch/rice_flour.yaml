name: {fr: farine de riz, en: rice flour}
aliases: [ground rice]
unit: g
grams: {ml: 0.67}
sold: {by: weight, size: 250}
families: [rice, flour]
starch: true
substitutes: [cornflour, millet_flour]
nutrients: {source: usda-sr:20061, kcal: 366, protein: 5.95, fat: 1.42, carbohydrate: 80.13}
