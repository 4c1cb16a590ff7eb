name: {fr: pois cassés, en: split peas}
aliases: [pois cassés jaunes, yellow split peas, dholl]
unit: g
grams: {ml: 0.82}
sold: {by: weight, size: 250}
families: [pulse, pea]
starch: true
min_cook_minutes: 5
cook_first: {fr: "Rincez, puis faites bouillir environ 45 min, jusqu’à ce que les grains soient tendres, et égouttez.", en: "Rinse, boil for about 45 min, until tender, and drain."}
substitutes: [red_lentils, mung_beans]
nutrients: {source: usda-sr:16085, kcal: 341, protein: 24.55, fat: 1.16, carbohydrate: 60.37}
