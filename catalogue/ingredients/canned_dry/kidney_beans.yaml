name: {fr: haricots rouges secs, en: dried kidney beans}
aliases: [haricots rouges, kidney beans, red beans, sugar beans, maharagwe, pinto beans, rosecoco, rose coco, wairimu]
unit: g
grams: {ml: 0.77}
sold: {by: weight, size: 250}
families: [bean, pulse, kidney_bean]
starch: true
min_cook_minutes: 30
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h, until tender."}
substitutes: [tinned_kidney_beans, black_eyed_peas]
nutrients: {source: usda-sr:16032, kcal: 337, protein: 22.53, fat: 1.06, carbohydrate: 61.29}
