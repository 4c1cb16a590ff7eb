name: {fr: feuille de bananier, en: banana leaf}
plural: {fr: feuilles de bananier, en: banana leaves}
aliases: [plantain leaf, plantain leaves]
unit: piece
grams: {piece: 100}
sold: {by: piece}
edible: 0.01
substitutes: [cabbage]
nutrients: {source: usda-sr:11418, kcal: 19, protein: 3.15, fat: 0.4, carbohydrate: 2.33, estimate: true}
