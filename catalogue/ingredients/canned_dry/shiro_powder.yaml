name: {fr: poudre de shiro, en: shiro powder}
aliases: [mitten shiro, farine de shiro]
unit: g
grams: {tbsp: 8}
sold: {by: weight, size: 250}
components: [chickpeas, split_peas, dried_broad_beans, berbere]
starch: true
substitutes: [chickpea_flour]
nutrients: {source: usda-sr:16157, kcal: 387, protein: 22.39, fat: 6.69, carbohydrate: 57.82, estimate: true}
