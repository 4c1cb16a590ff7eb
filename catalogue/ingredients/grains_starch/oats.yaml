name: {fr: flocons d’avoine, en: rolled oats}
aliases: [avoine, oats, oatmeal, porridge oats]
unit: g
grams: {ml: 0.36}
contains: [gluten]
starch: true
substitutes: [barley_grits, millet_grits]
nutrients: {source: usda-sr:20038, kcal: 389, protein: 16.89, fat: 6.9, carbohydrate: 66.27}
