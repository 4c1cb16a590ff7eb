name: {fr: bicarbonate de soude, en: bicarbonate of soda}
aliases: [bicarbonate, baking soda, bicarbonate alimentaire, bicarbonate de sodium, bicarb]
unit: g
grams: {tsp: 4.6}
sold: {by: seasoning}
staple: true
substitutes: [baking_powder]
nutrients: {source: usda-sr:18372, kcal: 0, protein: 0, fat: 0, carbohydrate: 0}
