name: {fr: yaourt nature, en: plain yoghurt}
aliases: [yaourt, yoghurt, yogurt, yogourt, Greek yoghurt, Greek yogurt, yaourt grec, plain yogurt, natural yoghurt, plain Greek yogurt, زبادي, ياغورت]
unit: g
grams: {ml: 1.03, piece: 125}
sold: {by: jar, size: 125}
contains: [milk]
families: [fermented_milk]
substitutes: [soured_milk, buttermilk, coconut_milk]
cheaper: [soured_milk]
nutrients: {source: usda-sr:01116, kcal: 61, protein: 3.47, fat: 3.25, carbohydrate: 4.66}
