name: {fr: filet de poisson blanc, en: white fish fillet}
plural: {fr: filets de poisson blanc, en: white fish fillets}
aliases: [merlu, merlan, cabillaud, hake, whiting]
unit: g
grams: {piece: 150}
contains: [fish]
families: [fresh_fish, white_fish, cod]
substitutes: [tilapia, chicken_breast, tofu]
nutrients: {source: usda-sr:15132, kcal: 90, protein: 18.31, fat: 1.31, carbohydrate: 0}
