name: {fr: madd, en: saba fruit}
plural: {fr: madds, en: saba fruits}
aliases: [maad, zaban, wèda, liane goïne]
local_names: {BF: wèda, ML: zaban, SN: madd}
unit: piece
grams: {piece: 180}
sold: {by: piece, bulk: true}
edible: 0.3
families: [fruit]
substitutes: [passion_fruit, tamarind]
nutrients: {source: usda-sr:09231, kcal: 97, protein: 2.2, fat: 0.7, carbohydrate: 23.38, estimate: true}
