name: {fr: olives noires, en: black olives}
aliases: [Kalamata olives, زيتون أسود]
unit: g
grams: {piece: 4, tbsp: 8.4}
sold: {by: weight, size: 100}
families: [olive]
substitutes: [green_olives, capers]
nutrients: {source: usda-sr:09193, kcal: 115, protein: 0.84, fat: 10.68, carbohydrate: 6.26}
