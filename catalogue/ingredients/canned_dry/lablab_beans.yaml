name: {fr: doliques lablab, en: lablab beans}
aliases: [njahi, hyacinth beans, dolique d’Égypte]
local_names: {KE: njahi}
unit: g
grams: {ml: 0.88}
sold: {by: weight, size: 250}
families: [bean, pulse]
starch: true
min_cook_minutes: 60
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h 30, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h 30, until tender."}
substitutes: [kidney_beans, pigeon_peas]
nutrients: {source: usda-sr:16067, kcal: 344, protein: 23.9, fat: 1.69, carbohydrate: 60.74}
