name: {fr: bouillon de poulet, en: chicken broth}
aliases: [bouillon de volaille, fond de volaille, chicken stock, low-sodium chicken broth]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 500}
components: [chicken, vegetable_stock_cube]
substitutes: [vegetable_broth, water]
nutrients: {source: usda-sr:06194, kcal: 6, protein: 0.64, fat: 0.21, carbohydrate: 0.44}
