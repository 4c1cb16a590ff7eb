name: {fr: cornichon, en: gherkin}
plural: {fr: cornichons, en: gherkins}
aliases: [pickled cucumber]
unit: g
grams: {piece: 10}
families: [mustard, onion, cucumber, vinegar]
substitutes: [capers]
nutrients: {source: usda-sr:11941, kcal: 11, protein: 0.33, fat: 0.2, carbohydrate: 2.26}
