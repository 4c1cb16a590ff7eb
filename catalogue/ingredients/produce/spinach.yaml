name: {fr: épinards, en: spinach}
aliases: [sabanekh, épinar, spinash, spinnach]
unit: g
grams: {bunch: 250}
edible: 0.9
families: [leafy_green, green_vegetable, vegetable]
substitutes: [chard, amaranth_leaves]
nutrients: {source: usda-sr:11457, kcal: 23, protein: 2.86, fat: 0.39, carbohydrate: 3.63}
