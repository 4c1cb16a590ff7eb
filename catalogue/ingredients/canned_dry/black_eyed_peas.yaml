name: {fr: niébé, en: black-eyed beans}
aliases: [black-eyed peas, cowpeas, haricots cornille, cornilles, ewa]
unit: g
grams: {ml: 0.7}
families: [bean, pulse]
starch: true
min_cook_minutes: 5
substitutes: [white_beans, tinned_white_beans]
nutrients: {source: usda-sr:16062, kcal: 336, protein: 23.52, fat: 1.26, carbohydrate: 60.03}
