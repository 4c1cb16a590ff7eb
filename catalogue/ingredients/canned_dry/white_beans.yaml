name: {fr: haricots blancs secs, en: dried white beans}
aliases: [haricots blancs, white beans, haricot beans, cannellini beans, lingots, فاصوليا بيضاء, لوبيا بيضاء]
unit: g
grams: {ml: 0.84}
sold: {by: weight, size: 250}
families: [bean, pulse, white_bean]
starch: true
min_cook_minutes: 30
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h, until tender."}
substitutes: [tinned_white_beans, lima_beans]
nutrients: {source: usda-sr:16049, kcal: 333, protein: 23.36, fat: 0.85, carbohydrate: 60.27}
