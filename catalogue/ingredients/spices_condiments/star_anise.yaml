name: {fr: étoile de badiane, en: star anise}
plural: {fr: étoiles de badiane, en: star anise}
aliases: [anis étoilé, badiane]
unit: piece
grams: {piece: 1, tsp: 2.1}
sold: {by: seasoning}
edible: 0.1
families: [anise]
substitutes: [aniseed, fennel_seeds]
nutrients: {source: usda-sr:02002, kcal: 337, protein: 17.6, fat: 15.9, carbohydrate: 50.02, estimate: true}
