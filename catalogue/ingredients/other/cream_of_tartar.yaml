name: {fr: crème de tartre, en: cream of tartar}
unit: g
grams: {tsp: 3}
sold: {by: seasoning}
substitutes: [lemon]
nutrients: {source: usda-sr:18373, kcal: 258, protein: 0, fat: 0, carbohydrate: 61.5}
