name: {fr: lapin, en: rabbit}
aliases: [أرنب, أرانب]
unit: g
grams: {piece: 1300}
sold: {by: piece}
edible: 0.75
contains: [meat]
families: [game]
substitutes: [chicken, guinea_fowl]
nutrients: {source: usda-sr:17177, kcal: 136, protein: 20.05, fat: 5.55, carbohydrate: 0}
