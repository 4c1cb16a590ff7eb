name: {fr: farine de teff, en: teff flour}
aliases: [teff, tef]
unit: g
grams: {ml: 0.6}
sold: {by: weight, size: 500}
families: [teff, flour]
starch: true
substitutes: [finger_millet_flour, sorghum_flour]
cheaper: [sorghum_flour]
nutrients: {source: usda-sr:20142, kcal: 367, protein: 13.3, fat: 2.38, carbohydrate: 73.13}
