name: {fr: feuilles de vigne, en: vine leaves}
aliases: [grape leaves, ورق عنب, ورق العنب]
unit: g
grams: {piece: 3}
sold: {by: weight, size: 250}
families: [leafy_green, green_vegetable, vegetable, grape]
substitutes: [chard, cabbage]
nutrients: {source: usda-sr:11974, kcal: 93, protein: 5.6, fat: 2.12, carbohydrate: 17.31}
