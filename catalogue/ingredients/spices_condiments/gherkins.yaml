name: {fr: cornichon, en: gherkin}
plural: {fr: cornichons, en: gherkins}
aliases: [pickled cucumber]
unit: g
grams: {piece: 10}
sold: {by: jar, size: 370}
components: [cucumber, vinegar, mustard_seeds, onion]
substitutes: [capers]
nutrients: {source: usda-sr:11941, kcal: 11, protein: 0.33, fat: 0.2, carbohydrate: 2.26}
