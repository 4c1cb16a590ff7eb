name: {fr: haricots à la sauce tomate, en: baked beans}
aliases: [haricots blancs à la tomate, baked beans in tomato sauce]
unit: tin
grams: {tin: 410, ml: 1.06}
sold: {by: tin}
components: [white_beans, tomato, sugar]
starch: true
substitutes: [tinned_white_beans]
nutrients: {source: usda-sr:16006, kcal: 94, protein: 4.75, fat: 0.37, carbohydrate: 21.14}
