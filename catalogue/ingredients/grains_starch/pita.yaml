name: {fr: pain pita, en: pitta}
plural: {fr: pains pita, en: pittas}
aliases: [pita, pitta bread, aish baladi, عيش بلدي]
local_names: {EG: aish baladi}
unit: piece
grams: {piece: 70}
sold: {by: piece}
families: [bread]
components: [wheat_flour]
starch: true
substitutes: [round_bread, chapati]
nutrients: {source: usda-sr:18413, kcal: 275, protein: 9.1, fat: 1.2, carbohydrate: 55.7}
