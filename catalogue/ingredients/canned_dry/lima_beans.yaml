name: {fr: pois du Cap secs, en: dried butter beans}
aliases: [haricots de Lima, lima beans, gros pois, kabaro, pois du Cap, butter beans, butterbeans]
unit: g
grams: {ml: 0.74}
families: [bean, pulse]
starch: true
min_cook_minutes: 30
substitutes: [white_beans, tinned_white_beans]
nutrients: {source: usda-sr:16071, kcal: 338, protein: 21.46, fat: 0.69, carbohydrate: 63.38}
