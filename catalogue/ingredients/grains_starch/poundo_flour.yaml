name: {fr: farine d’igname pilée, en: pounded yam flour}
aliases: [poundo, poundo yam, poundo flour, poundo yam flour, farine de poundo, iyan flour, instant pounded yam]
local_names: {NG: poundo yam}
unit: g
grams: {ml: 0.65}
sold: {by: packet, size: 900}
families: [yam, potato, flour]
starch: true
substitutes: [plantain_flour, yam_flour, fine_semolina]
nutrients: {source: usda-sr:11413, kcal: 357, protein: 6.9, fat: 0.34, carbohydrate: 83.1, estimate: true}
