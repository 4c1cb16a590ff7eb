name: {fr: piment antillais, en: Scotch bonnet}
plural: {fr: piments antillais, en: Scotch bonnets}
aliases: [habanero, piment habanero, kaani, ata rodo, Scotch bonnet pepper, habanero pepper, rodo, piment jaune, attarugu, atarugu, atarodo, Nsukka pepper]
local_names: {NG: ata rodo}
unit: piece
grams: {piece: 10}
sold: {by: piece}
edible: 0.95
families: [chilli, any_pepper]
substitutes: [bird_chilli, red_chilli, chilli_powder]
nutrients: {source: usda-sr:11819, kcal: 40, protein: 1.87, fat: 0.44, carbohydrate: 8.81, estimate: true}
