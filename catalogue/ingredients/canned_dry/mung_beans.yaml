name: {fr: haricots mungo, en: mung beans}
aliases: [green grams, ndengu, choroko]
local_names: {KE: ndengu, TZ: choroko}
unit: g
grams: {ml: 0.86}
sold: {by: weight, size: 250}
families: [bean, pulse]
starch: true
min_cook_minutes: 10
cook_first: {fr: "Rincez, puis faites bouillir environ 40 min, jusqu’à ce que les grains soient tendres, et égouttez.", en: "Rinse, boil for about 40 min, until tender, and drain."}
substitutes: [lentils, black_eyed_peas]
nutrients: {source: usda-sr:16080, kcal: 347, protein: 23.86, fat: 1.15, carbohydrate: 62.62}
