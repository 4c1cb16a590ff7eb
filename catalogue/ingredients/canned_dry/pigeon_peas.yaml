name: {fr: pois d’Angole secs, en: dried pigeon peas}
aliases: [ambrevades, mbaazi, gungo peas, pois d’Angole, pigeon peas]
unit: g
grams: {ml: 0.85}
families: [pulse, pea]
starch: true
min_cook_minutes: 30
substitutes: [black_eyed_peas, lentils]
nutrients: {source: usda-sr:16101, kcal: 343, protein: 21.7, fat: 1.49, carbohydrate: 62.78}
