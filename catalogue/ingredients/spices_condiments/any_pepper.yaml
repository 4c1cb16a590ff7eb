name: {fr: poivre ou piment, en: pepper}
aliases: [ground pepper, فلفل]
unit: g
grams: {tsp: 2.3, piece: 10}
sold: {by: seasoning}
families: [sweet_pepper]
components: [black_pepper, chilli]
staple: true
substitutes: [black_pepper, chilli_powder]
nutrients: {source: usda-sr:02030, kcal: 251, protein: 10.39, fat: 3.26, carbohydrate: 63.95, estimate: true}
