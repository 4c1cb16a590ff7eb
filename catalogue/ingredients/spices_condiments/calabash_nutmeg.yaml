name: {fr: graine de pèbè, en: calabash nutmeg}
plural: {fr: graines de pèbè, en: calabash nutmegs}
aliases: [ehuru, ariwo, fausse muscade, muscade de calebasse, pèbè]
local_names: {CM: pèbè, NG: ehuru}
unit: piece
grams: {piece: 1, tsp: 2.2}
sold: {by: seasoning}
families: [nutmeg]
substitutes: [nutmeg]
nutrients: {source: usda-sr:02025, kcal: 525, protein: 5.84, fat: 36.31, carbohydrate: 49.29, estimate: true}
