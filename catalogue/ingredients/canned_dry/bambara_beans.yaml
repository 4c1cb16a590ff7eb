name: {fr: pois bambara, en: Bambara beans}
aliases: [voandzou, pois de terre, Bambara groundnuts, voanjobory, nyimo, jugo beans]
unit: g
grams: {ml: 0.8}
families: [bean, pulse]
starch: true
min_cook_minutes: 30
substitutes: [chickpeas, black_eyed_peas]
nutrients: {source: usda-sr:16056, kcal: 364, protein: 19.3, fat: 6.04, carbohydrate: 60.65, estimate: true}
