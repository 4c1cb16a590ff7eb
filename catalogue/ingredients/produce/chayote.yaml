name: {fr: chayote, en: chayote}
plural: {fr: chayotes, en: chayotes}
aliases: [chouchou, christophine, chayotte, chow-chow]
local_names: {MG: chouchou, MU: chouchou}
unit: piece
grams: {piece: 280}
sold: {by: piece, bulk: true}
edible: 0.85
families: [squash, vegetable]
substitutes: [courgette, green_papaya]
nutrients: {source: usda-sr:11149, kcal: 19, protein: 0.82, fat: 0.13, carbohydrate: 4.51}
