name: {fr: farine de plantain, en: plantain flour}
aliases: [farine de banane plantain]
unit: g
grams: {ml: 0.5}
sold: {by: weight, size: 500}
families: [plantain, flour]
starch: true
substitutes: [yam_flour, cassava_flour]
nutrients: {source: usda-sr:09041, kcal: 346, protein: 3.89, fat: 1.81, carbohydrate: 88.28, estimate: true}
