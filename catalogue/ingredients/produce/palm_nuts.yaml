name: {fr: noix de palme, en: palm nuts}
aliases: [graines de palme, palm fruit]
local_names: {CI: graines de palme, NG: banga}
unit: g
grams: {piece: 10}
sold: {by: weight, size: 500}
edible: 0.3
families: [palm, seed, palm_oil, palm_nut]
min_cook_minutes: 20
cook_first: {fr: "Faites bouillir environ 40 min, pilez, délayez dans de l’eau chaude et filtrez.", en: "Boil for about 40 min, pound, mix with hot water and strain."}
substitutes: [palm_nut_pulp]
nutrients: {source: usda-sr:12104, kcal: 354, protein: 3.33, fat: 33.49, carbohydrate: 15.23, estimate: true}
