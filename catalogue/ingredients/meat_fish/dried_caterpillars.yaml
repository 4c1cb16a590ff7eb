name: {fr: chenilles séchées, en: dried caterpillars}
aliases: [chenilles de karité, chitoumou, mopane worms, mbinzo, madora]
local_names: {BF: chitoumou, BW: phane, CD: mbinzo, ZA: mopane worms, ZW: madora}
unit: g
sold: {by: weight, size: 100}
contains: [meat, shellfish]
families: [insect]
substitutes: [dried_shrimp, dried_mushrooms]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0, estimate: true}
