name: {fr: lait, en: milk}
aliases: [lait entier, whole milk, maziwa]
unit: ml
grams: {ml: 1.03}
contains: [milk]
substitutes: [coconut_milk, evaporated_milk]
nutrients: {source: usda-sr:01211, kcal: 61, protein: 3.15, fat: 3.27, carbohydrate: 4.78}
