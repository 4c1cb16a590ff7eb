name: {fr: boulgour, en: bulgur}
aliases: [borghol, burghul, bulgur wheat, boulghour, bulgar, برغل]
unit: g
grams: {ml: 0.59}
sold: {by: weight, size: 500}
contains: [gluten]
starch: true
substitutes: [couscous, millet_couscous]
nutrients: {source: usda-sr:20012, kcal: 342, protein: 12.29, fat: 1.33, carbohydrate: 75.87}
