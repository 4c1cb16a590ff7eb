name: {fr: haricots rouges secs, en: dried kidney beans}
aliases: [haricots rouges, kidney beans, red beans, sugar beans, maharagwe]
unit: g
grams: {ml: 0.77}
families: [bean, pulse, kidney_bean]
starch: true
min_cook_minutes: 30
substitutes: [tinned_kidney_beans, black_eyed_peas]
nutrients: {source: usda-sr:16032, kcal: 337, protein: 22.53, fat: 1.06, carbohydrate: 61.29}
