name: {fr: muscade, en: nutmeg}
aliases: [noix de muscade, gouza, جوزة الطيب]
unit: g
grams: {tsp: 2.2, piece: 5}
sold: {by: seasoning}
families: [nutmeg]
staple: true
substitutes: [allspice, cinnamon]
nutrients: {source: usda-sr:02025, kcal: 525, protein: 5.84, fat: 36.31, carbohydrate: 49.29}
