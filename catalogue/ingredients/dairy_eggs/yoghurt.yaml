name: {fr: yaourt nature, en: plain yoghurt}
aliases: [yaourt, yoghurt, yogurt, yogourt]
unit: g
grams: {ml: 1.03, piece: 125}
contains: [milk]
families: [fermented_milk]
substitutes: [soured_milk, buttermilk, coconut_milk]
nutrients: {source: usda-sr:01116, kcal: 61, protein: 3.47, fat: 3.25, carbohydrate: 4.66}
