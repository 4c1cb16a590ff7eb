name: {fr: noix de cajou, en: cashews}
aliases: [cashew nuts, anacarde, korosho, cajou, noix d’acajou, cashewnut]
unit: g
grams: {tbsp: 9, piece: 1.6}
sold: {by: weight, size: 100}
contains: [tree_nut]
substitutes: [almonds, sunflower_seeds]
nutrients: {source: usda-sr:12087, kcal: 553, protein: 18.22, fat: 43.85, carbohydrate: 30.19}
