name: {fr: lait fermenté, en: buttermilk}
aliases: [lben, leben, babeurre, lait ribot]
local_names: {DZ: lben, MA: lben, TN: leben}
unit: ml
grams: {ml: 1.03}
sold: {by: volume, size: 500}
contains: [milk]
families: [fermented_milk]
substitutes: [soured_milk, yoghurt, coconut_milk]
nutrients: {source: usda-sr:01088, kcal: 40, protein: 3.31, fat: 0.88, carbohydrate: 4.79}
