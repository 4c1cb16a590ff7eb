name: {fr: basilic africain, en: scent leaf}
aliases: [scent leaves, African basil, efirin, nchanwu, tchayo, lumba lumba, masep, massep]
local_names: {BJ: tchayo, CM: massep, GH: nunum}
unit: bunch
grams: {bunch: 50, sprig: 3, tbsp: 2.7}
sold: {by: bunch}
families: [basil, herb]
substitutes: [basil]
nutrients: {source: usda-sr:02044, kcal: 23, protein: 3.15, fat: 0.64, carbohydrate: 2.65, estimate: true}
