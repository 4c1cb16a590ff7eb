name: {fr: assaisonnement tout usage, en: all-purpose seasoning}
aliases: [chicken seasoning, épices pour poulet, épices poulet, Adja, seasoning mix, Onga, mchuzi mix, Royco mchuzi mix, Aromat]
unit: g
grams: {tsp: 3, sachet: 10}
sold: {by: seasoning}
components: [seasoning_cube, spices]
substitutes: [vegetable_stock_cube, curry_powder]
nutrients: {source: usda-sr:06080, kcal: 267, protein: 16.66, fat: 13.88, carbohydrate: 18.01, estimate: true}
