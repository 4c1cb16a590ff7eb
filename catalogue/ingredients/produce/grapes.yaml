name: {fr: raisin frais, en: grapes}
aliases: [raisins frais, عنب]
unit: g
grams: {bunch: 400, piece: 5, ml: 0.66}
sold: {by: weight, size: 250}
edible: 0.96
families: [grape, fruit]
substitutes: [pomegranate, raisins]
nutrients: {source: usda-sr:09132, kcal: 69, protein: 0.72, fat: 0.16, carbohydrate: 18.1}
