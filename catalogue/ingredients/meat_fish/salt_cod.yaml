name: {fr: morue salée, en: salt cod}
aliases: [morue, poisson salé, salt fish, makayabu, bacalhau]
unit: g
edible: 0.85
contains: [fish]
families: [cured_fish, white_fish, cod]
substitutes: [dried_fish, smoked_fish, smoked_chicken]
nutrients: {source: usda-sr:15018, kcal: 290, protein: 62.82, fat: 2.37, carbohydrate: 0}
