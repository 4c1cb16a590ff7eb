name: {fr: canard, en: duck}
aliases: [magret de canard, duck breast, cuisse de canard, بط]
unit: g
grams: {piece: 2000}
sold: {by: piece}
edible: 0.65
contains: [meat]
families: [poultry]
substitutes: [guinea_fowl, chicken_thigh]
cheaper: [chicken]
nutrients: {source: usda-sr:05139, kcal: 404, protein: 11.49, fat: 39.34, carbohydrate: 0}
