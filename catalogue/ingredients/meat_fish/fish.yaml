name: {fr: poisson, en: fish}
plural: {fr: poissons, en: fish}
aliases: [poisson frais, fresh fish, poisson entier, whole fish, darne de poisson, fish steak, poisson blanc, white fish, سمك, سمكة, حوت, samaki]
unit: g
grams: {piece: 450, slice: 180}
sold: {by: weight, size: 250}
edible: 0.55
components: [tilapia, sea_bream, catfish, mackerel, bonga, fresh_tuna, white_fish_fillet]
substitutes: [white_fish_fillet, tofu]
nutrients: {source: usda-sr:15261, kcal: 96, protein: 20.08, fat: 1.7, carbohydrate: 0, estimate: true}
