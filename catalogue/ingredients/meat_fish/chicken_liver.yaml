name: {fr: foie de volaille, en: chicken liver}
plural: {fr: foies de volaille, en: chicken livers}
aliases: [foie de poulet]
unit: g
grams: {piece: 45}
sold: {by: weight, size: 250}
contains: [meat]
families: [chicken, poultry, offal, liver]
min_cook_minutes: 5
cook_first: {fr: "Faites-les revenir au moins 5 min, jusqu’à ce qu’ils ne soient plus roses à cœur.", en: "Fry for at least 5 min, until no longer pink inside."}
substitutes: [lamb_liver, mushroom]
nutrients: {source: usda-sr:05027, kcal: 119, protein: 16.92, fat: 4.83, carbohydrate: 0.73}
