name: {fr: petite friture, en: whitebait}
aliases: [éperlans, fretin, anchois frais, fresh anchovies]
unit: g
sold: {by: weight, size: 250}
contains: [fish]
families: [fresh_fish, oily_fish, anchovy]
substitutes: [sardine, prawns]
nutrients: {source: usda-sr:15099, kcal: 97, protein: 17.63, fat: 2.42, carbohydrate: 0, estimate: true}
