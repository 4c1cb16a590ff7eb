name: {fr: farine de maïs, en: maize flour}
aliases: [maize meal, mealie meal, cornmeal, fuba de milho]
unit: g
grams: {ml: 0.55}
families: [maize, flour]
starch: true
substitutes: [sorghum_flour, millet_flour, fine_semolina]
nutrients: {source: usda-sr:20320, kcal: 362, protein: 8.12, fat: 3.59, carbohydrate: 76.89}
