name: {fr: maquereau, en: mackerel}
plural: {fr: maquereaux, en: mackerel}
aliases: [chinchard, horse mackerel]
unit: g
grams: {piece: 300}
edible: 0.6
contains: [fish]
families: [fresh_fish, oily_fish, mackerel]
substitutes: [sardine, mullet, chicken_thigh]
nutrients: {source: usda-sr:15050, kcal: 158, protein: 20.07, fat: 7.89, carbohydrate: 0}
