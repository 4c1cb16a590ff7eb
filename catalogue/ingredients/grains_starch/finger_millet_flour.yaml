name: {fr: farine d’éleusine, en: finger millet flour}
aliases: [wimbi, ragi flour, rapoko]
local_names: {KE: unga wa wimbi, ZW: rapoko}
unit: g
grams: {ml: 0.55}
sold: {by: weight, size: 500}
families: [millet, flour]
starch: true
substitutes: [millet_flour, sorghum_flour, teff_flour]
cheaper: [sorghum_flour]
nutrients: {source: usda-sr:20647, kcal: 373, protein: 10.75, fat: 4.25, carbohydrate: 73.05, estimate: true}
