name: {fr: bâton de cannelle, en: cinnamon stick}
plural: {fr: bâtons de cannelle, en: cinnamon sticks}
aliases: [cassia bark]
unit: piece
grams: {piece: 3}
sold: {by: seasoning}
edible: 0.1
families: [cinnamon]
staple: true
substitutes: [cinnamon]
nutrients: {source: usda-sr:02010, kcal: 247, protein: 3.99, fat: 1.24, carbohydrate: 80.59}
