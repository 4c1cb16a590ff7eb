name: {fr: haricots blancs secs, en: dried white beans}
aliases: [haricots blancs, white beans, haricot beans, cannellini beans, lingots]
unit: g
grams: {ml: 0.84}
families: [bean, pulse, white_bean]
starch: true
min_cook_minutes: 30
substitutes: [tinned_white_beans, lima_beans]
nutrients: {source: usda-sr:16049, kcal: 333, protein: 23.36, fat: 0.85, carbohydrate: 60.27}
