name: {fr: carvi, en: caraway}
aliases: [karwiya, كراوية, كروية]
local_names: {TN: karwiya}
unit: g
grams: {tsp: 2.1}
sold: {by: seasoning}
families: [caraway]
substitutes: [cumin, fennel_seeds]
nutrients: {source: usda-sr:02005, kcal: 333, protein: 19.77, fat: 14.59, carbohydrate: 49.9}
