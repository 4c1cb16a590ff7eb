name: {fr: épices à suya, en: suya spice}
aliases: [yaji, kankankan, kankan, tankora]
unit: g
grams: {tsp: 2.7}
contains: [peanut, meat, gluten]
families: [chilli, ginger, garlic, onion, stock_cube, sweet_pepper, peppercorn, any_pepper, celery, soy]
substitutes: [paprika, chilli_powder]
nutrients: {source: usda-sr:02009, kcal: 282, protein: 13.46, fat: 14.28, carbohydrate: 49.7, estimate: true}
