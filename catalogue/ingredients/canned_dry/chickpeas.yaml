name: {fr: pois chiches secs, en: dried chickpeas}
aliases: [pois chiches, chickpeas, garbanzo beans, shimbra]
unit: g
grams: {ml: 0.83}
families: [chickpea, pulse]
starch: true
min_cook_minutes: 5
substitutes: [tinned_chickpeas, white_beans]
nutrients: {source: usda-sr:16056, kcal: 364, protein: 19.3, fat: 6.04, carbohydrate: 60.65}
