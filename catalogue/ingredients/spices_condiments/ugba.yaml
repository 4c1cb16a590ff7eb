name: {fr: ugba, en: ugba}
aliases: [ukpaka, fermented oil bean]
unit: g
grams: {tbsp: 10}
sold: {by: weight, size: 100}
families: [pulse]
substitutes: [soumbala, ogiri]
nutrients: {source: usda-sr:16113, kcal: 212, protein: 17.72, fat: 11, carbohydrate: 14.36, estimate: true}
