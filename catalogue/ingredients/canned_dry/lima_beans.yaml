name: {fr: pois du Cap secs, en: dried butter beans}
aliases: [haricots de Lima, lima beans, gros pois, kabaro, pois du Cap, butter beans, butterbeans]
local_names: {MG: kabaro, MU: gros pois}
unit: g
grams: {ml: 0.74}
sold: {by: weight, size: 250}
families: [bean, pulse]
starch: true
min_cook_minutes: 30
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h, until tender."}
substitutes: [white_beans, tinned_white_beans]
nutrients: {source: usda-sr:16071, kcal: 338, protein: 21.46, fat: 0.69, carbohydrate: 63.38}
