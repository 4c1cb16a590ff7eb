name: {fr: mil en grains, en: millet grain}
aliases: [petit mil, pearl millet, souna, mil, millet, دخن]
unit: g
grams: {ml: 0.84}
sold: {by: weight, size: 500}
families: [millet]
starch: true
substitutes: [millet_grits, fonio]
nutrients: {source: usda-sr:20031, kcal: 378, protein: 11.02, fat: 4.22, carbohydrate: 72.85}
