name: {fr: poudre d’amande, en: ground almonds}
aliases: [amandes en poudre, almond flour]
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 100}
contains: [tree_nut]
families: [almond]
substitutes: [almonds, sunflower_seeds]
nutrients: {source: usda-sr:12062, kcal: 590, protein: 21.4, fat: 52.52, carbohydrate: 18.67}
