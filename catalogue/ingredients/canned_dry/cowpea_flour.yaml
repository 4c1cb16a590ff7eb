name: {fr: farine de niébé, en: black-eyed bean flour}
aliases: [cowpea flour, bean flour, farine de haricot]
unit: g
grams: {tbsp: 8}
families: [bean, pulse, cowpea, flour]
starch: true
min_cook_minutes: 5
substitutes: [chickpea_flour, black_eyed_peas]
nutrients: {source: usda-sr:16062, kcal: 336, protein: 23.52, fat: 1.26, carbohydrate: 60.03, estimate: true}
