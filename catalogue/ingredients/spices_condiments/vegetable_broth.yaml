name: {fr: bouillon de légumes, en: vegetable broth}
aliases: [vegetable stock, veggie stock]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 500}
components: [vegetable_stock_cube]
substitutes: [water]
nutrients: {source: usda-sr:06194, kcal: 6, protein: 0.64, fat: 0.21, carbohydrate: 0.44, estimate: true}
