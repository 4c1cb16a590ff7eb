name: {fr: haricots rouges en conserve, en: tinned kidney beans}
aliases: [canned kidney beans, haricots rouges cuits]
unit: tin
grams: {tin: 400, ml: 1.1}
sold: {by: tin}
edible: 0.6
families: [bean, pulse, kidney_bean]
starch: true
substitutes: [kidney_beans, tinned_white_beans]
nutrients: {source: usda-sr:16335, kcal: 121, protein: 8.12, fat: 0.93, carbohydrate: 20.8}
