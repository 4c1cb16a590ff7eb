name: {fr: lentilles corail, en: red lentils}
aliases: [lentilles rouges, masoor dal, عدس أحمر, عدس أصفر]
unit: g
grams: {ml: 0.8}
sold: {by: weight, size: 250}
families: [lentil, pulse]
starch: true
min_cook_minutes: 10
cook_first: {fr: "Rincez, puis faites bouillir environ 15 min, jusqu’à ce que les grains soient tendres, et égouttez.", en: "Rinse, boil for about 15 min, until tender, and drain."}
substitutes: [lentils]
nutrients: {source: usda-sr:16144, kcal: 345, protein: 24.95, fat: 2.17, carbohydrate: 59.15}
