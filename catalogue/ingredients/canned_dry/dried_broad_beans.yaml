name: {fr: fèves sèches, en: dried broad beans}
aliases: [dried fava beans, fèves cassées, split fava beans, féveroles, fèves, broad beans, fava beans, فول, فول يابس, فول مدشوش]
unit: g
grams: {ml: 0.63}
sold: {by: weight, size: 250}
families: [broad_bean, bean, pulse]
starch: true
min_cook_minutes: 5
cook_first: {fr: "Faites tremper 12 h et jetez l’eau. Faites bouillir à gros bouillons 10 min dans une eau neuve, puis laissez cuire environ 1 h 30, jusqu’à ce que les grains soient tendres.", en: "Soak for 12 h and discard the water. Boil hard in fresh water for 10 min, then simmer for about 1 h 30, until tender."}
substitutes: [tinned_fava_beans, split_peas, chickpeas]
nutrients: {source: usda-sr:16052, kcal: 341, protein: 26.12, fat: 1.53, carbohydrate: 58.29}
