name: {fr: farine de mil, en: millet flour}
aliases: [farine de millet, mahangu flour, bajra flour, farine de petit mil]
local_names: {NA: mahangu flour}
unit: g
grams: {ml: 0.5}
sold: {by: weight, size: 500}
families: [millet, flour]
starch: true
substitutes: [sorghum_flour, finger_millet_flour, maize_flour]
nutrients: {source: usda-sr:20647, kcal: 373, protein: 10.75, fat: 4.25, carbohydrate: 73.05}
