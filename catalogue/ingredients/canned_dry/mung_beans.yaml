name: {fr: haricots mungo, en: mung beans}
aliases: [green grams, ndengu, choroko]
unit: g
grams: {ml: 0.86}
families: [bean, pulse]
starch: true
min_cook_minutes: 10
substitutes: [lentils, black_eyed_peas]
nutrients: {source: usda-sr:16080, kcal: 347, protein: 23.86, fat: 1.15, carbohydrate: 62.62}
