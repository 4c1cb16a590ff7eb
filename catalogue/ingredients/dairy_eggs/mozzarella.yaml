name: {fr: mozzarella, en: mozzarella}
aliases: [mozzarella cheese, boule de mozzarella]
unit: g
grams: {piece: 125, slice: 28, ml: 0.47}
sold: {by: piece}
contains: [milk]
families: [cheese]
substitutes: [hard_cheese, wagashi]
nutrients: {source: usda-sr:01026, kcal: 300, protein: 22.17, fat: 22.35, carbohydrate: 2.19}
