name: {fr: cube de bouillon de poisson, en: fish stock cube}
plural: {fr: cubes de bouillon de poisson, en: fish stock cubes}
aliases: [fish bouillon cube]
unit: piece
grams: {piece: 10, tsp: 4}
sold: {by: piece}
contains: [fish, shellfish]
components: [vegetable_stock_cube]
substitutes: [shrimp_stock_cube, vegetable_stock_cube]
nutrients: {source: usda-sr:06080, kcal: 267, protein: 16.66, fat: 13.88, carbohydrate: 18.01, estimate: true}
