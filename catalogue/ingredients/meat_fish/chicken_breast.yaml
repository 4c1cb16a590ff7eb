name: {fr: blanc de poulet, en: chicken breast}
plural: {fr: blancs de poulet, en: chicken breasts}
aliases: [filet de poulet, escalope de poulet, chicken fillet, poitrine de poulet, صدر دجاج, صدور دجاج]
unit: g
grams: {piece: 160}
sold: {by: weight, size: 250}
contains: [meat]
families: [chicken, poultry]
substitutes: [turkey, tofu]
nutrients: {source: usda-sr:05062, kcal: 120, protein: 22.5, fat: 2.62, carbohydrate: 0}
