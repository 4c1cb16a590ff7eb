name: {fr: graines de soja, en: soya beans}
aliases: [soybeans, soja jaune]
unit: g
grams: {ml: 0.78}
families: [soy, bean, pulse]
starch: true
min_cook_minutes: 15
substitutes: [chickpeas, white_beans]
nutrients: {source: usda-sr:16108, kcal: 446, protein: 36.49, fat: 19.94, carbohydrate: 30.16}
