name: {fr: chou de Bruxelles, en: Brussels sprout}
plural: {fr: choux de Bruxelles, en: Brussels sprouts}
unit: g
grams: {piece: 19, ml: 0.37}
sold: {by: weight, size: 250}
edible: 0.9
families: [cabbage, green_vegetable, vegetable]
substitutes: [cabbage, broccoli]
nutrients: {source: usda-sr:11098, kcal: 43, protein: 3.38, fat: 0.3, carbohydrate: 8.95}
