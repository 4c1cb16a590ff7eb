name: {fr: ajowan, en: ajwain}
aliases: [nech azmud, carom seeds]
local_names: {ET: nech azmud}
unit: g
grams: {tsp: 2.1}
sold: {by: seasoning}
substitutes: [thyme, caraway]
nutrients: {source: usda-sr:02005, kcal: 333, protein: 19.77, fat: 14.59, carbohydrate: 49.9, estimate: true}
