name: {fr: lentilles, en: lentils}
aliases: [lentilles vertes, lentilles brunes, green lentils, brown lentils]
unit: g
grams: {ml: 0.8}
families: [lentil, pulse]
starch: true
min_cook_minutes: 10
substitutes: [red_lentils, mung_beans]
nutrients: {source: usda-sr:16069, kcal: 343, protein: 25.8, fat: 1.06, carbohydrate: 60.08}
