name: {fr: patte de poulet, en: chicken foot}
plural: {fr: pattes de poulet, en: chicken feet}
unit: g
grams: {piece: 40}
sold: {by: weight, size: 250}
edible: 0.5
contains: [meat]
families: [chicken, poultry, offal, trotters]
substitutes: [chicken_wings, mushroom]
nutrients: {source: usda-sr:05335, kcal: 215, protein: 19.4, fat: 14.6, carbohydrate: 0.2, estimate: true}
