name: {fr: aile de poulet, en: chicken wing}
plural: {fr: ailes de poulet, en: chicken wings}
unit: g
grams: {piece: 90}
sold: {by: weight, size: 250}
edible: 0.6
contains: [meat]
families: [chicken, poultry]
substitutes: [chicken_breast, cauliflower]
nutrients: {source: usda-sr:05100, kcal: 191, protein: 17.52, fat: 12.85, carbohydrate: 0}
