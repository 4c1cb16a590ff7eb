name: {fr: graines de fenouil, en: fennel seeds}
aliases: [saunf, شمر, نافع]
local_names: {MA: nafaa}
unit: g
grams: {tsp: 2}
sold: {by: seasoning}
families: [anise, fennel]
substitutes: [aniseed, caraway]
nutrients: {source: usda-sr:02018, kcal: 345, protein: 15.8, fat: 14.87, carbohydrate: 52.29}
