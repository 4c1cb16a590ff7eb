name: {fr: cannelle moulue, en: ground cinnamon}
aliases: [cannelle, cinnamon, karfa, mdalasini, cannelle en poudre, cinnamon powder, قرفة]
local_names: {MA: karfa, TZ: mdalasini}
unit: g
grams: {tsp: 2.6}
sold: {by: seasoning}
families: [cinnamon]
staple: true
substitutes: [cinnamon_stick, allspice]
nutrients: {source: usda-sr:02010, kcal: 247, protein: 3.99, fat: 1.24, carbohydrate: 80.59}
