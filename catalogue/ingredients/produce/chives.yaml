name: {fr: ciboulette, en: chives}
unit: bunch
grams: {bunch: 25, sprig: 0.5, tbsp: 3}
sold: {by: bunch}
families: [onion, herb]
substitutes: [spring_onion, parsley]
nutrients: {source: usda-sr:11156, kcal: 30, protein: 3.27, fat: 0.73, carbohydrate: 4.35}
