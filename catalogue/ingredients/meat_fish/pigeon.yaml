name: {fr: pigeon, en: pigeon}
plural: {fr: pigeons, en: pigeons}
aliases: [pigeonneau, squab, حمام]
unit: g
grams: {piece: 350}
sold: {by: piece}
edible: 0.65
contains: [meat]
families: [poultry, game]
substitutes: [chicken_thigh]
nutrients: {source: usda-sr:05160, kcal: 294, protein: 18.47, fat: 23.8, carbohydrate: 0}
