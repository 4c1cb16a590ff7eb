name: {fr: chenilles séchées, en: dried caterpillars}
aliases: [chenilles de karité, chitoumou, mopane worms, mbinzo, madora]
unit: g
contains: [meat, shellfish]
families: [insect]
substitutes: [dried_shrimp, dried_mushrooms]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
