name: {fr: farine de pois chiche, en: chickpea flour}
aliases: [gram flour, besan]
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 250}
families: [chickpea, pulse, flour]
starch: true
substitutes: [cowpea_flour]
nutrients: {source: usda-sr:16157, kcal: 387, protein: 22.39, fat: 6.69, carbohydrate: 57.82}
