name: {fr: bouillon de poisson, en: fish broth}
aliases: [fumet de poisson, fish stock, seafood stock]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 500}
components: [fish_stock_cube, shrimp_stock_cube]
substitutes: [vegetable_broth, water]
nutrients: {source: usda-sr:06174, kcal: 17, protein: 2.26, fat: 0.81, carbohydrate: 0}
