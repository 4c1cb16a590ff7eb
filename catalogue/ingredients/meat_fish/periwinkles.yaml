name: {fr: bigorneau, en: periwinkle}
plural: {fr: bigorneaux, en: periwinkles}
aliases: [mfi, isam]
unit: g
grams: {ml: 0.6}
sold: {by: weight, size: 250}
contains: [shellfish]
substitutes: [clams, mussels]
nutrients: {source: usda-sr:15177, kcal: 137, protein: 23.84, fat: 0.4, carbohydrate: 7.76, estimate: true}
