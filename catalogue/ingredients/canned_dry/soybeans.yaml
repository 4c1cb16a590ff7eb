name: {fr: graines de soja, en: soya beans}
aliases: [soybeans, soja jaune, soja]
unit: g
grams: {ml: 0.78}
sold: {by: weight, size: 250}
families: [soy, bean, pulse]
starch: true
min_cook_minutes: 15
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 2 h, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 2 h, until tender."}
substitutes: [chickpeas]
nutrients: {source: usda-sr:16108, kcal: 446, protein: 36.49, fat: 19.94, carbohydrate: 30.16}
