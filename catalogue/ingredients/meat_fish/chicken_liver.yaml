name: {fr: foie de volaille, en: chicken liver}
plural: {fr: foies de volaille, en: chicken livers}
aliases: [foie de poulet]
unit: g
grams: {piece: 45}
contains: [meat]
families: [chicken, poultry, offal, liver]
substitutes: [lamb_liver, mushroom]
nutrients: {source: usda-sr:05027, kcal: 119, protein: 16.92, fat: 4.83, carbohydrate: 0.73}
