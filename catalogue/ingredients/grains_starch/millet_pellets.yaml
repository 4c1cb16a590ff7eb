name: {fr: granulés de mil, en: millet pellets}
aliases: [araw, arraw, grains de dèguè]
local_names: {SN: araw}
unit: g
grams: {ml: 0.7}
sold: {by: weight, size: 500}
families: [millet]
starch: true
substitutes: [millet_couscous, millet_grits]
nutrients: {source: usda-sr:20647, kcal: 373, protein: 10.75, fat: 4.25, carbohydrate: 73.05, estimate: true}
