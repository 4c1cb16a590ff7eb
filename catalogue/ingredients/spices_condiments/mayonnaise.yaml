name: {fr: mayonnaise, en: mayonnaise}
aliases: [mayo, mayonaise, mayonnaisse]
unit: g
grams: {tbsp: 14}
sold: {by: jar, size: 250}
components: [egg, mustard]
substitutes: [yoghurt, avocado]
nutrients: {source: usda-sr:04025, kcal: 680, protein: 0.96, fat: 74.85, carbohydrate: 0.57}
