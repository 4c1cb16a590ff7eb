name: {fr: vinaigre de vin, en: wine vinegar}
aliases: [red wine vinegar, white wine vinegar, vinaigre de vin rouge, vinaigre de vin blanc, sherry vinegar]
unit: ml
grams: {ml: 1}
sold: {by: seasoning}
contains: [alcohol]
families: [vinegar, grape]
substitutes: [vinegar, lemon]
cheaper: [vinegar]
nutrients: {source: usda-sr:02068, kcal: 19, protein: 0.04, fat: 0, carbohydrate: 0.27}
