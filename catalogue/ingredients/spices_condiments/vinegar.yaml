name: {fr: vinaigre, en: vinegar}
aliases: [vinaigre blanc, white vinegar, vinaigre d’alcool, rice vinegar, vinaigre de riz, خل, distilled white vinegar, rice wine vinegar]
unit: ml
grams: {ml: 1}
sold: {by: seasoning}
families: [vinegar]
staple: true
substitutes: [lemon, lime]
nutrients: {source: usda-sr:02053, kcal: 18, protein: 0, fat: 0, carbohydrate: 0.04}
