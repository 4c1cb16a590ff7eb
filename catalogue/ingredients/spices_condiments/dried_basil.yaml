name: {fr: basilic séché, en: dried basil}
unit: g
grams: {tsp: 0.7}
sold: {by: seasoning}
components: [basil]
substitutes: [basil, oregano]
nutrients: {source: usda-sr:02003, kcal: 233, protein: 22.98, fat: 4.07, carbohydrate: 47.75}
