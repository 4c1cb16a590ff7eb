name: {fr: travers de porc, en: pork ribs}
aliases: [spare ribs]
unit: g
sold: {by: weight, size: 250}
edible: 0.65
contains: [meat, pork]
families: [red_meat]
substitutes: [pork, lamb_chops]
nutrients: {source: usda-sr:10088, kcal: 277, protein: 15.47, fat: 23.4, carbohydrate: 0}
