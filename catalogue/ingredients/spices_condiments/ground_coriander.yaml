name: {fr: coriandre moulue, en: ground coriander}
aliases: [graines de coriandre, coriander seeds, coriandre en poudre, coriander powder, كزبرة ناشفة, كزبرة جافة]
unit: g
grams: {tsp: 1.8}
sold: {by: seasoning}
families: [coriander]
staple: true
substitutes: [cumin, caraway]
nutrients: {source: usda-sr:02013, kcal: 298, protein: 12.37, fat: 17.77, carbohydrate: 54.99}
