name: {fr: œuf, en: egg}
plural: {fr: œufs, en: eggs}
aliases: [mayai, enkulal, بيض, بيضة]
unit: piece
grams: {piece: 57}
sold: {by: piece}
edible: 0.88
contains: [egg]
substitutes: [tofu]
nutrients: {source: usda-sr:01123, kcal: 143, protein: 12.56, fat: 9.51, carbohydrate: 0.72}
