name: {fr: romarin, en: rosemary}
aliases: [klil, azir, إكليل الجبل, أزير]
unit: g
grams: {tsp: 1.2, sprig: 1, bunch: 20}
sold: {by: seasoning}
families: [herb]
substitutes: [thyme]
nutrients: {source: usda-sr:02036, kcal: 331, protein: 4.88, fat: 15.22, carbohydrate: 64.06}
