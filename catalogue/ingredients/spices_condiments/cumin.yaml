name: {fr: cumin, en: cumin}
aliases: [kamoun, jeera, cumin seeds, graines de cumin, cumin en poudre, cumin powder, كمون]
local_names: {KE: jeera, MA: kamoun}
unit: g
grams: {tsp: 2.1}
sold: {by: seasoning}
families: [cumin]
staple: true
substitutes: [caraway, ground_coriander]
nutrients: {source: usda-sr:02014, kcal: 375, protein: 17.81, fat: 22.27, carbohydrate: 44.24}
