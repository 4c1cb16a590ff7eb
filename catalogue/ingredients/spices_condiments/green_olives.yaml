name: {fr: olives vertes, en: green olives}
aliases: [olives violettes, زيتون أخضر]
unit: g
grams: {piece: 3, tbsp: 9}
sold: {by: weight, size: 100}
families: [olive]
substitutes: [black_olives, capers]
nutrients: {source: usda-sr:09195, kcal: 145, protein: 1.03, fat: 15.32, carbohydrate: 3.84}
