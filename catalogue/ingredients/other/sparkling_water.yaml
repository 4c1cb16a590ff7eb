name: {fr: eau gazeuse, en: sparkling water}
aliases: [eau pétillante, soda water]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 500}
substitutes: [water]
nutrients: {source: usda-sr:14121, kcal: 0, protein: 0, fat: 0, carbohydrate: 0}
