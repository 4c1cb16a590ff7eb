name: {fr: pois d’Angole secs, en: dried pigeon peas}
aliases: [ambrevades, mbaazi, gungo peas, pois d’Angole, pigeon peas]
local_names: {KE: mbaazi, KM: ambrevades, MW: nandolo, NG: fio-fio, TZ: mbaazi}
unit: g
grams: {ml: 0.85}
sold: {by: weight, size: 250}
families: [pulse, pea]
starch: true
min_cook_minutes: 30
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h, until tender."}
substitutes: [black_eyed_peas, lentils]
nutrients: {source: usda-sr:16101, kcal: 343, protein: 21.7, fat: 1.49, carbohydrate: 62.78}
