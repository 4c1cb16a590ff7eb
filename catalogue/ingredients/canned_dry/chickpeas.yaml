name: {fr: pois chiches secs, en: dried chickpeas}
aliases: [pois chiches, chickpeas, garbanzo beans, shimbra, حمص]
unit: g
grams: {ml: 0.83}
sold: {by: weight, size: 250}
families: [chickpea, pulse]
starch: true
min_cook_minutes: 5
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h, until tender."}
substitutes: [tinned_chickpeas, white_beans]
nutrients: {source: usda-sr:16056, kcal: 364, protein: 19.3, fat: 6.04, carbohydrate: 60.65}
