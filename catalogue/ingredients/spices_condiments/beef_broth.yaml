name: {fr: bouillon de bœuf, en: beef broth}
aliases: [beef stock, fond de veau, veal stock]
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 500}
components: [beef, vegetable_stock_cube]
substitutes: [chicken_broth, vegetable_broth, water]
nutrients: {source: usda-sr:06170, kcal: 13, protein: 1.97, fat: 0.09, carbohydrate: 1.2}
