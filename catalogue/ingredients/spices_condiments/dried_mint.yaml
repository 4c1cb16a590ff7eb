name: {fr: menthe séchée, en: dried mint}
aliases: [نعناع مجفف, نعناع ناشف]
unit: g
grams: {tsp: 0.5}
sold: {by: seasoning}
families: [mint, herb]
substitutes: [mint, oregano]
nutrients: {source: usda-sr:02066, kcal: 285, protein: 19.93, fat: 6.03, carbohydrate: 52.04}
