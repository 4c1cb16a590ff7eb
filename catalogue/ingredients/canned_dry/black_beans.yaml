name: {fr: haricots noirs, en: black beans}
aliases: [dried black beans]
unit: g
grams: {ml: 0.81, tin: 400}
sold: {by: weight, size: 250}
families: [bean, pulse]
starch: true
min_cook_minutes: 30
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h, until tender."}
substitutes: [kidney_beans, tinned_kidney_beans]
nutrients: {source: usda-sr:16014, kcal: 341, protein: 21.6, fat: 1.42, carbohydrate: 62.36}
