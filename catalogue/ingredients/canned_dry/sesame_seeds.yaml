name: {fr: graines de sésame, en: sesame seeds}
aliases: [simsim, benniseed, jeljlane]
unit: g
grams: {tbsp: 9}
contains: [sesame]
families: [seed]
substitutes: [sunflower_seeds, linseed]
nutrients: {source: usda-sr:12023, kcal: 573, protein: 17.73, fat: 49.67, carbohydrate: 23.45}
