name: {fr: vinaigre de cidre, en: cider vinegar}
aliases: [apple cider vinegar]
unit: ml
grams: {ml: 1}
sold: {by: seasoning}
families: [vinegar]
substitutes: [vinegar, lemon]
cheaper: [vinegar]
nutrients: {source: usda-sr:02048, kcal: 21, protein: 0, fat: 0, carbohydrate: 0.93}
