name: {fr: légumes-feuilles, en: leafy greens}
aliases: [feuilles vertes, leafy vegetables, brèdes, green leaves, morogo]
unit: g
grams: {bunch: 250, ml: 0.13}
sold: {by: bunch}
edible: 0.8
components: [spinach, amaranth_leaves, kale, sweet_potato_leaves, pumpkin_leaves]
substitutes: [spinach, chard]
nutrients: {source: usda-sr:11457, kcal: 23, protein: 2.86, fat: 0.39, carbohydrate: 3.63, estimate: true}
