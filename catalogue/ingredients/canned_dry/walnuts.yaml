name: {fr: cerneaux de noix, en: walnuts}
aliases: [noix de Grenoble, walnut halves, wallnuts, جوز, عين الجمل, كركاع]
unit: g
grams: {tbsp: 7, piece: 2}
sold: {by: weight, size: 100}
contains: [tree_nut]
substitutes: [almonds, sunflower_seeds]
nutrients: {source: usda-sr:12155, kcal: 654, protein: 15.23, fat: 65.21, carbohydrate: 13.71}
