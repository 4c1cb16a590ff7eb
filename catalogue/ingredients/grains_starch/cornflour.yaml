name: {fr: fécule de maïs, en: cornflour}
aliases: [maïzena, cornstarch, corn starch, fécule, نشا]
local_names: {BF: maïzena, CI: maïzena, CM: maïzena, GN: maïzena, MA: maïzena, ML: maïzena, SN: maïzena}
unit: g
grams: {ml: 0.54}
sold: {by: packet, size: 250}
families: [maize]
substitutes: [cassava_starch, rice_flour]
nutrients: {source: usda-sr:20027, kcal: 381, protein: 0.26, fat: 0.05, carbohydrate: 91.27}
