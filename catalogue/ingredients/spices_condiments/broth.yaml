name: {fr: bouillon, en: broth}
aliases: [stock, bouillon de viande, meat stock, meat broth, مرق]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 500}
components: [chicken_broth, beef_broth, vegetable_broth, fish_broth]
substitutes: [vegetable_broth, water]
nutrients: {source: usda-sr:06194, kcal: 6, protein: 0.64, fat: 0.21, carbohydrate: 0.44, estimate: true}
