name: {fr: cardon, en: cardoon}
plural: {fr: cardons, en: cardoons}
aliases: [khorchef, خرشف]
local_names: {DZ: khorchef, MA: khorchef}
unit: g
grams: {bunch: 1000}
sold: {by: bunch}
edible: 0.5
families: [vegetable]
min_cook_minutes: 20
cook_first: {fr: "Ôtez les fils et faites bouillir environ 40 min, jusqu’à ce que les côtes soient tendres.", en: "Remove the strings and boil for about 40 min, until tender."}
substitutes: [artichoke, chard, celery]
nutrients: {source: usda-sr:11122, kcal: 17, protein: 0.7, fat: 0.1, carbohydrate: 4.07}
