name: {fr: farine d’orge, en: barley flour}
aliases: [barley meal, دقيق الشعير]
unit: g
grams: {ml: 0.62}
sold: {by: weight, size: 500}
contains: [gluten]
families: [barley, flour]
starch: true
substitutes: [wholemeal_flour, sorghum_flour]
nutrients: {source: usda-sr:20130, kcal: 345, protein: 10.5, fat: 1.6, carbohydrate: 74.52}
