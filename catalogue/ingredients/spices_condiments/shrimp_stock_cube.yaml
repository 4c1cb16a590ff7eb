name: {fr: cube de bouillon de crevette, en: shrimp stock cube}
plural: {fr: cubes de bouillon de crevette, en: shrimp stock cubes}
aliases: [cube crevette, cube Maggi crevette, Maggi crevette, Jumbo crevette, shrimp cube, crayfish cube, Maggi crayfish, shrimp bouillon cube, Maggi shrimp, shrimp tablet]
unit: piece
grams: {piece: 10, tsp: 4}
sold: {by: piece}
contains: [shellfish, fish]
families: [prawn]
components: [vegetable_stock_cube]
substitutes: [ground_crayfish, vegetable_stock_cube]
nutrients: {source: usda-sr:06080, kcal: 267, protein: 16.66, fat: 13.88, carbohydrate: 18.01, estimate: true}
