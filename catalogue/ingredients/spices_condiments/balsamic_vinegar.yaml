name: {fr: vinaigre balsamique, en: balsamic vinegar}
unit: ml
grams: {ml: 1.06}
sold: {by: seasoning}
components: [wine_vinegar]
substitutes: [wine_vinegar, vinegar]
nutrients: {source: usda-sr:02069, kcal: 88, protein: 0.49, fat: 0, carbohydrate: 17.03}
