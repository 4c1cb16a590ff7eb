name: {fr: fruits de mer, en: seafood}
aliases: [shellfish, mixed seafood, cocktail de fruits de mer]
unit: g
grams: {ml: 0.6}
sold: {by: weight, size: 250}
components: [prawns, mussels, squid, crab, white_fish_fillet]
substitutes: [prawns, white_fish_fillet]
nutrients: {source: usda-sr:15270, kcal: 85, protein: 20.1, fat: 0.51, carbohydrate: 0, estimate: true}
