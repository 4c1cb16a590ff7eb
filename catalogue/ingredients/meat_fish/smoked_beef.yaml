name: {fr: bœuf fumé, en: smoked beef}
aliases: [viande fumée, viande boucanée, smoked meat]
unit: g
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, red_meat, dried_meat]
min_cook_minutes: 15
cook_first: {fr: "Rincez, puis faites mijoter au moins 15 min, jusqu’à ce que la viande soit tendre.", en: "Rinse, then simmer for at least 15 min, until tender."}
substitutes: [dried_beef, smoked_chicken, dried_mushrooms]
nutrients: {source: usda-sr:13358, kcal: 133, protein: 20.19, fat: 4.42, carbohydrate: 1.86, estimate: true}
