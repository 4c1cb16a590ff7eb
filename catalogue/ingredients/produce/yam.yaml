name: {fr: igname, en: yam}
aliases: [white yam, puna yam, igname blanche]
unit: g
grams: {piece: 1500, slice: 120}
edible: 0.86
families: [yam]
starch: true
min_cook_minutes: 10
substitutes: [potato, cassava, sweet_potato]
nutrients: {source: usda-sr:11601, kcal: 118, protein: 1.53, fat: 0.17, carbohydrate: 27.88}
