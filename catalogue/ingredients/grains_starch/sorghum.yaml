name: {fr: sorgho en grains, en: sorghum grain}
aliases: [gros mil, guinea corn, sorgho, sorghum, ذرة رفيعة]
local_names: {NG: guinea corn}
unit: g
grams: {ml: 0.81}
sold: {by: weight, size: 500}
families: [sorghum]
starch: true
substitutes: [millet, pearl_barley]
nutrients: {source: usda-sr:20067, kcal: 339, protein: 11.3, fat: 3.3, carbohydrate: 74.63}
