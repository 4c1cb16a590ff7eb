name: {fr: fécule de maïs, en: cornflour}
aliases: [maïzena, cornstarch]
unit: g
grams: {ml: 0.54}
families: [maize]
substitutes: [cassava_starch, rice_flour]
nutrients: {source: usda-sr:20027, kcal: 381, protein: 0.26, fat: 0.05, carbohydrate: 91.27}
