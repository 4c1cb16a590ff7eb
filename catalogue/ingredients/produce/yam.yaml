name: {fr: igname, en: yam}
aliases: [white yam, puna yam, igname blanche]
unit: g
grams: {piece: 1500, slice: 120, ml: 0.73}
sold: {by: piece}
edible: 0.86
families: [yam]
starch: true
min_cook_minutes: 10
cook_first: {fr: "Épluchez, coupez et faites bouillir environ 20 min, jusqu’à ce que le cœur soit tendre.", en: "Peel, cut up and boil for about 20 min, until tender right through."}
substitutes: [potato, cassava, sweet_potato]
nutrients: {source: usda-sr:11601, kcal: 118, protein: 1.53, fat: 0.17, carbohydrate: 27.88}
