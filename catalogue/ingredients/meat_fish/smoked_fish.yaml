name: {fr: poisson fumé, en: smoked fish}
aliases: [maquereau fumé, smoked mackerel, hareng fumé, smoked herring, bonga fumé, thon fumé, smoked tuna, morue fumée, sardines fumées, tilapia fumé, carpe fumée, smoked tilapia, smoked titus, mangala, bifaka, amane]
unit: g
grams: {piece: 250}
sold: {by: weight, size: 100}
edible: 0.7
contains: [fish]
families: [cured_fish, oily_fish, mackerel, herring]
substitutes: [smoked_catfish, smoked_chicken, dried_mushrooms]
nutrients: {source: usda-sr:15042, kcal: 217, protein: 24.58, fat: 12.37, carbohydrate: 0, estimate: true}
