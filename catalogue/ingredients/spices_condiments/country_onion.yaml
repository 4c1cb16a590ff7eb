name: {fr: rondelle, en: country onion}
aliases: [olom, hiomi]
unit: g
grams: {piece: 1, tsp: 2.5}
substitutes: [garlic_powder, shallot]
nutrients: {source: usda-sr:02020, kcal: 331, protein: 16.55, fat: 0.73, carbohydrate: 72.73, estimate: true}
