name: {fr: loup de mer, en: sea bass}
aliases: [seabass, filet de bar, قاروص]
unit: g
grams: {piece: 500}
sold: {by: weight, size: 250}
edible: 0.5
contains: [fish]
families: [fresh_fish, white_fish]
substitutes: [sea_bream, red_snapper]
cheaper: [mullet, mackerel]
nutrients: {source: usda-sr:15091, kcal: 97, protein: 18.43, fat: 2, carbohydrate: 0}
