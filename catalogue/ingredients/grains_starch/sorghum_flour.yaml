name: {fr: farine de sorgho, en: sorghum flour}
aliases: [mabele, sorghum meal, jowar flour]
local_names: {BW: mabele}
unit: g
grams: {ml: 0.51}
sold: {by: weight, size: 500}
families: [sorghum, flour]
starch: true
substitutes: [millet_flour, maize_flour]
nutrients: {source: usda-sr:20648, kcal: 361, protein: 7.87, fat: 3.29, carbohydrate: 77.47}
