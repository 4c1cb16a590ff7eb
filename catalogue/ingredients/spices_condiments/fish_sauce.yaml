name: {fr: nuoc-mâm, en: Asian fish sauce}
aliases: [sauce nuoc-mâm, fish sauce]
unit: ml
grams: {tbsp: 18}
sold: {by: seasoning}
contains: [shellfish]
components: [tinned_anchovies]
substitutes: [soy_sauce, salt]
nutrients: {source: usda-sr:06179, kcal: 35, protein: 5.06, fat: 0.01, carbohydrate: 3.64}
