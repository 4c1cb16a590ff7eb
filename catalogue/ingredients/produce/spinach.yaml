name: {fr: épinards, en: spinach}
aliases: [sabanekh, épinar, spinash, spinnach, baby spinach, spinach leaves, feuilles d’épinard, pousses d’épinard, سبانخ]
unit: g
grams: {bunch: 250, ml: 0.14}
sold: {by: bunch}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable]
substitutes: [chard, amaranth_leaves]
cheaper: [amaranth_leaves, sweet_potato_leaves]
nutrients: {source: usda-sr:11457, kcal: 23, protein: 2.86, fat: 0.39, carbohydrate: 3.63}
