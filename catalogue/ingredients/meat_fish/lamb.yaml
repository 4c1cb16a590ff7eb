name: {fr: agneau avec os, en: lamb on the bone}
aliases: [collier d’agneau, jarret d’agneau, lamb neck, lamb shank]
unit: g
edible: 0.72
contains: [meat]
families: [lamb, red_meat]
substitutes: [goat, beef_on_bone, tinned_chickpeas]
nutrients: {source: usda-sr:17226, kcal: 243, protein: 17.54, fat: 18.66, carbohydrate: 0}
