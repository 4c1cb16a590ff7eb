name: {fr: fèves sèches, en: dried broad beans}
aliases: [dried fava beans, fèves cassées, split fava beans, féveroles]
unit: g
grams: {ml: 0.63}
families: [broad_bean, bean, pulse]
starch: true
min_cook_minutes: 5
substitutes: [tinned_fava_beans, split_peas, chickpeas]
nutrients: {source: usda-sr:16052, kcal: 341, protein: 26.12, fat: 1.53, carbohydrate: 58.29}
