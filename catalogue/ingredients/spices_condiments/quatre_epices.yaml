name: {fr: quatre-épices, en: four-spice blend}
unit: g
grams: {tsp: 2.2}
sold: {by: seasoning}
components: [black_pepper, nutmeg, cloves, cinnamon, ground_ginger]
substitutes: [allspice]
nutrients: {source: usda-sr:02035, kcal: 342, protein: 5.76, fat: 12.6, carbohydrate: 69.28, estimate: true}
