name: {fr: curry en poudre, en: curry powder}
aliases: [curry, poudre de curry]
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
families: [celery, curry]
components: [chilli_powder, cumin, ground_coriander, mustard_seeds, black_pepper, garlic, ground_ginger, turmeric, fenugreek]
staple: true
substitutes: [garam_masala, turmeric]
nutrients: {source: usda-sr:02015, kcal: 325, protein: 14.29, fat: 14.01, carbohydrate: 55.83}
