name: {fr: abricot sec, en: dried apricot}
plural: {fr: abricots secs, en: dried apricots}
unit: g
grams: {piece: 7}
substitutes: [prunes, raisins]
nutrients: {source: usda-sr:09032, kcal: 241, protein: 3.39, fat: 0.51, carbohydrate: 62.64}
