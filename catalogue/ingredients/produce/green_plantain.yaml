name: {fr: banane plantain verte, en: green plantain}
plural: {fr: bananes plantains vertes, en: green plantains}
aliases: [plantain vert, unripe plantain]
local_names: {GH: unripe plantain, NG: unripe plantain}
unit: piece
grams: {piece: 280}
sold: {by: piece, bulk: true}
edible: 0.62
families: [plantain]
starch: true
substitutes: [green_banana, yam, potato]
nutrients: {source: usda-sr:09277, kcal: 122, protein: 1.3, fat: 0.37, carbohydrate: 31.89}
