name: {fr: feuilles de patate douce, en: sweet potato leaves}
aliases: [feuilles de patate, potato greens, potato leaves, matembele]
unit: g
grams: {bunch: 250}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable, sweet_potato, any_potato]
substitutes: [spinach, amaranth_leaves]
nutrients: {source: usda-sr:11505, kcal: 42, protein: 2.49, fat: 0.51, carbohydrate: 8.82}
