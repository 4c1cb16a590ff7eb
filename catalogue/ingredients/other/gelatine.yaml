name: {fr: gélatine en poudre, en: powdered gelatine}
aliases: [gélatine, gelatin]
unit: g
grams: {tsp: 3, sachet: 7}
sold: {by: seasoning}
components: [pork, beef]
substitutes: [cornflour]
nutrients: {source: usda-sr:19177, kcal: 335, protein: 85.6, fat: 0.1, carbohydrate: 0}
