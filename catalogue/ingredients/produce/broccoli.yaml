name: {fr: brocoli, en: broccoli}
aliases: [broccoli florets]
unit: g
grams: {piece: 500, bunch: 608, ml: 0.38}
sold: {by: head, size: 500}
edible: 0.8
families: [cabbage, green_vegetable, vegetable]
substitutes: [cauliflower, green_beans]
nutrients: {source: usda-sr:11090, kcal: 34, protein: 2.82, fat: 0.37, carbohydrate: 6.64}
