name: {fr: myrtille, en: blueberry}
plural: {fr: myrtilles, en: blueberries}
unit: g
grams: {ml: 0.62}
sold: {by: weight, size: 125}
families: [fruit]
substitutes: [raspberry, strawberry]
nutrients: {source: usda-sr:09050, kcal: 57, protein: 0.74, fat: 0.33, carbohydrate: 14.49}
