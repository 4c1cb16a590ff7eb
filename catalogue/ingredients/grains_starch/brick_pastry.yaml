name: {fr: feuille de brick, en: brick pastry sheet}
plural: {fr: feuilles de brick, en: brick pastry sheets}
aliases: [warka, ouarka, malsouka, dioul, brik pastry, ملسوقة, ديول, ورقة البسطيلة]
local_names: {DZ: dioul, MA: ouarka, TN: malsouka}
unit: piece
grams: {piece: 17}
sold: {by: packet, size: 170}
families: [pastry]
components: [wheat_flour]
starch: true
substitutes: [filo_pastry]
nutrients: {source: usda-sr:18338, kcal: 299, protein: 7.1, fat: 6, carbohydrate: 52.6, estimate: true}
