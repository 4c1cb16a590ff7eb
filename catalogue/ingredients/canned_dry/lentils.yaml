name: {fr: lentilles, en: lentils}
aliases: [lentilles vertes, lentilles brunes, green lentils, brown lentils, عدس, lentilles blondes]
local_names: {KE: kamande}
unit: g
grams: {ml: 0.8}
sold: {by: weight, size: 250}
families: [lentil, pulse]
starch: true
min_cook_minutes: 15
cook_first: {fr: "Rincez, puis faites bouillir environ 25 min, jusqu’à ce que les grains soient tendres, et égouttez.", en: "Rinse, boil for about 25 min, until tender, and drain."}
substitutes: [red_lentils, mung_beans]
nutrients: {source: usda-sr:16069, kcal: 343, protein: 25.8, fat: 1.06, carbohydrate: 60.08}
