name: {fr: filet de poisson blanc, en: white fish fillet}
plural: {fr: filets de poisson blanc, en: white fish fillets}
aliases: [merlu, merlan, cabillaud, hake, whiting, filet de poisson, fish fillet, cod, cod fillet, filet de cabillaud, colin, haddock, églefin, pollock, lotte]
unit: g
grams: {piece: 150}
sold: {by: weight, size: 250}
contains: [fish]
families: [fresh_fish, white_fish, cod]
substitutes: [tilapia, tofu]
nutrients: {source: usda-sr:15132, kcal: 90, protein: 18.31, fat: 1.31, carbohydrate: 0}
