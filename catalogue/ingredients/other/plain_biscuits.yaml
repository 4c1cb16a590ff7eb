name: {fr: biscuits secs, en: plain biscuits}
aliases: [petits-beurre, biscuits Marie, Marie biscuits, tea biscuits]
unit: g
grams: {piece: 7}
contains: [gluten, milk, egg]
families: [butter, soy, sugar]
substitutes: [breadcrumbs]
nutrients: {source: usda-sr:18150, kcal: 446, protein: 6.9, fat: 13.8, carbohydrate: 74.1}
