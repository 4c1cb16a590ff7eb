name: {fr: dinde fumée, en: smoked turkey}
aliases: [smoked turkey wings, ailes de dinde fumées]
unit: g
sold: {by: weight, size: 250}
edible: 0.68
contains: [meat]
families: [poultry, dried_meat]
min_cook_minutes: 15
cook_first: {fr: "Le fumage ne le cuit pas toujours : faites-le mijoter en morceaux au moins 15 min, jusqu’à ce qu’il soit cuit à cœur.", en: "Smoking does not always cook it: simmer it in pieces for at least 15 min, until cooked through."}
substitutes: [smoked_chicken, smoked_fish, dried_mushrooms]
nutrients: {source: usda-sr:43390, kcal: 208, protein: 28.1, fat: 9.7, carbohydrate: 0, estimate: true}
