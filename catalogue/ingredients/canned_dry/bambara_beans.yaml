name: {fr: pois bambara, en: Bambara beans}
aliases: [voandzou, pois de terre, Bambara groundnuts, voanjobory, nyimo, jugo beans]
local_names: {BF: pois de terre, MG: voanjobory, ZW: nyimo}
unit: g
grams: {ml: 0.8}
sold: {by: weight, size: 250}
families: [bean, pulse]
starch: true
min_cook_minutes: 30
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h 30, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h 30, until tender."}
substitutes: [chickpeas, black_eyed_peas]
nutrients: {source: usda-sr:16056, kcal: 364, protein: 19.3, fat: 6.04, carbohydrate: 60.65, estimate: true}
