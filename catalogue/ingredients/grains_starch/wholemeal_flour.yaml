name: {fr: farine complète, en: wholemeal flour}
aliases: [whole wheat flour, atta, brown flour]
unit: g
grams: {ml: 0.51}
sold: {by: weight, size: 500}
contains: [gluten]
families: [flour]
starch: true
substitutes: [wheat_flour, sorghum_flour]
nutrients: {source: usda-sr:20080, kcal: 340, protein: 13.21, fat: 2.5, carbohydrate: 71.97}
