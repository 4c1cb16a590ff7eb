name: {fr: épaule d’agneau, en: lamb shoulder}
aliases: [épaule de mouton, shoulder of lamb]
unit: g
grams: {piece: 1600}
sold: {by: weight, size: 250}
edible: 0.77
contains: [meat]
families: [lamb, red_meat]
substitutes: [lamb, goat]
cheaper: [lamb]
nutrients: {source: usda-sr:17242, kcal: 244, protein: 17.07, fat: 18.96, carbohydrate: 0}
