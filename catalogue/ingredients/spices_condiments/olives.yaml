name: {fr: olives, en: olives}
aliases: [زيتون]
unit: g
grams: {piece: 3.5, tbsp: 8.4}
sold: {by: weight, size: 100}
components: [green_olives, black_olives]
substitutes: [capers]
nutrients: {source: usda-sr:09195, kcal: 145, protein: 1.03, fat: 15.32, carbohydrate: 3.84}
