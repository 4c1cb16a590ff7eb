name: {fr: fromage fondu, en: processed cheese}
aliases: [fromage en portions, cheese triangles]
unit: g
grams: {piece: 17, slice: 21}
contains: [milk]
families: [cheese]
substitutes: [fresh_cheese, hard_cheese]
nutrients: {source: usda-sr:01044, kcal: 334, protein: 24.73, fat: 25.01, carbohydrate: 2.1}
