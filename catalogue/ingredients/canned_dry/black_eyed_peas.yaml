name: {fr: niébé, en: dried black-eyed beans}
aliases: [black-eyed peas, cowpeas, haricots cornille, cornilles, ewa, black-eyed beans, brown beans, honey beans, haricots niébé, oloyin, oloyin beans, benga]
local_names: {CM: haricots koki}
unit: g
grams: {ml: 0.7}
sold: {by: weight, size: 250}
families: [bean, pulse, cowpea]
starch: true
min_cook_minutes: 5
cook_first: {fr: "Rincez, puis faites bouillir environ 50 min, jusqu’à ce que les grains soient tendres, et égouttez.", en: "Rinse, boil for about 50 min, until tender, and drain."}
substitutes: [white_beans, tinned_white_beans]
nutrients: {source: usda-sr:16062, kcal: 336, protein: 23.52, fat: 1.26, carbohydrate: 60.03}
