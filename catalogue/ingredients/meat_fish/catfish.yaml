name: {fr: poisson-chat, en: catfish}
aliases: [silure, mâchoiron]
unit: g
grams: {piece: 800, slice: 150}
edible: 0.6
contains: [fish]
families: [fresh_fish, white_fish, catfish]
substitutes: [tilapia, white_fish_fillet, chicken_thigh]
nutrients: {source: usda-sr:15010, kcal: 95, protein: 16.38, fat: 2.82, carbohydrate: 0}
