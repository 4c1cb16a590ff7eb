name: {fr: piment rouge, en: red chilli}
plural: {fr: piments rouges, en: red chillies}
aliases: [red chili, shombo, bawa, sombo]
local_names: {NG: shombo}
unit: piece
grams: {piece: 12}
sold: {by: piece}
edible: 0.9
families: [chilli, any_pepper]
substitutes: [green_chilli, bird_chilli, chilli_powder]
nutrients: {source: usda-sr:11819, kcal: 40, protein: 1.87, fat: 0.44, carbohydrate: 8.81}
