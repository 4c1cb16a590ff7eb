name: {fr: bœuf fumé, en: smoked beef}
aliases: [viande fumée, viande boucanée, smoked meat]
unit: g
contains: [meat]
families: [beef, red_meat, dried_meat]
substitutes: [dried_beef, smoked_chicken, dried_mushrooms]
nutrients: {source: usda-sr:13358, kcal: 133, protein: 20.19, fat: 4.42, carbohydrate: 1.86, estimate: true}
