name: {fr: sirop d’érable, en: maple syrup}
aliases: [pure maple syrup]
unit: g
grams: {tbsp: 20}
sold: {by: bottle, size: 330}
families: [sugar]
substitutes: [honey, golden_syrup]
cheaper: [golden_syrup]
nutrients: {source: usda-sr:19353, kcal: 260, protein: 0.04, fat: 0.06, carbohydrate: 67.04}
