name: {fr: poisson séché, en: dried fish}
aliases: [poisson sec, dry fish]
unit: g
grams: {piece: 100}
sold: {by: weight, size: 100}
edible: 0.75
contains: [fish]
families: [cured_fish]
substitutes: [salt_cod, smoked_fish, dried_mushrooms]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
