name: {fr: anis vert, en: aniseed}
aliases: [anis, anise, habbat hlawa, يانسون, ينسون, حبة حلاوة, nkitinkiti]
local_names: {DZ: habbat hlawa, MA: habbat hlawa}
unit: g
grams: {tsp: 2.1}
sold: {by: seasoning}
families: [anise]
substitutes: [fennel_seeds, star_anise]
nutrients: {source: usda-sr:02002, kcal: 337, protein: 17.6, fat: 15.9, carbohydrate: 50.02}
