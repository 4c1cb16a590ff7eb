name: {fr: blanc de poulet, en: chicken breast}
plural: {fr: blancs de poulet, en: chicken breasts}
aliases: [filet de poulet, escalope de poulet, chicken fillet]
unit: g
grams: {piece: 160}
contains: [meat]
families: [chicken, poultry]
substitutes: [turkey, chicken_thigh, tofu]
nutrients: {source: usda-sr:05062, kcal: 120, protein: 22.5, fat: 2.62, carbohydrate: 0}
