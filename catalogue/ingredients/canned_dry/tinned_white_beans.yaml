name: {fr: haricots blancs en conserve, en: tinned white beans}
aliases: [canned white beans, haricots blancs cuits]
unit: tin
grams: {tin: 400, ml: 1.09}
sold: {by: tin}
edible: 0.6
families: [bean, pulse, white_bean]
starch: true
substitutes: [white_beans, tinned_kidney_beans]
nutrients: {source: usda-sr:16051, kcal: 114, protein: 7.26, fat: 0.29, carbohydrate: 21.2}
