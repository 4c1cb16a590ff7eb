name: {fr: citron vert, en: lime}
plural: {fr: citrons verts, en: limes}
aliases: [ndimu, jus de citron vert, lime juice, ليمون أخضر]
local_names: {KE: ndimu, TZ: ndimu}
unit: piece
grams: {piece: 67, slice: 8, tbsp: 33}
sold: {by: piece, bulk: true}
edible: 0.55
families: [lemon, citrus]
substitutes: [lemon]
nutrients: {source: usda-sr:09159, kcal: 30, protein: 0.7, fat: 0.2, carbohydrate: 10.54}
