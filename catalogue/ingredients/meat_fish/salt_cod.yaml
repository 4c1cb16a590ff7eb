name: {fr: morue salée, en: salt cod}
aliases: [morue, poisson salé, salt fish, makayabu, bacalhau, koobi]
local_names: {AO: bacalhau, CD: makayabu, CG: makayabu}
unit: g
sold: {by: weight, size: 250}
edible: 0.85
contains: [fish]
families: [cured_fish, white_fish, cod]
min_cook_minutes: 5
cook_first: {fr: "Dessalez 24 h au frais en changeant l’eau, puis pochez 10 min.", en: "Soak in the fridge for 24 h, changing the water, then poach for 10 min."}
substitutes: [dried_fish, smoked_fish, smoked_chicken]
cheaper: [dried_fish]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0}
