name: {fr: niébé, en: dried black-eyed beans}
aliases: [black-eyed peas, cowpeas, haricots cornille, cornilles, ewa, black-eyed beans]
unit: g
grams: {ml: 0.7}
families: [bean, pulse, cowpea]
starch: true
min_cook_minutes: 5
substitutes: [white_beans, tinned_white_beans]
nutrients: {source: usda-sr:16062, kcal: 336, protein: 23.52, fat: 1.26, carbohydrate: 60.03}
