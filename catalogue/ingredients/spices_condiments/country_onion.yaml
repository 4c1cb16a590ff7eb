name: {fr: graine de rondelle, en: country onion seed}
plural: {fr: graines de rondelle, en: country onion seeds}
aliases: [olom, hiomi, rondelle, country onion]
local_names: {CM: rondelle}
unit: piece
grams: {piece: 1, tsp: 2.5}
sold: {by: seasoning}
substitutes: [garlic_powder, shallot]
nutrients: {source: usda-sr:02020, kcal: 331, protein: 16.55, fat: 0.73, carbohydrate: 72.73, estimate: true}
