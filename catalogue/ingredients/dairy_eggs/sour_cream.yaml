name: {fr: crème aigre, en: sour cream}
aliases: [soured cream, crème sure]
unit: g
grams: {tbsp: 14}
sold: {by: jar, size: 200}
contains: [milk]
families: [fermented_milk]
substitutes: [yoghurt, cream]
cheaper: [yoghurt]
nutrients: {source: usda-sr:01056, kcal: 193, protein: 2.07, fat: 19.73, carbohydrate: 2.88}
