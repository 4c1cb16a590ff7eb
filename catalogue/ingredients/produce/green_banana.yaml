name: {fr: banane verte, en: green banana}
plural: {fr: bananes vertes, en: green bananas}
aliases: [matoke, matooke, banane à cuire, cooking banana]
local_names: {KE: matoke, UG: matooke}
unit: piece
grams: {piece: 160}
sold: {by: piece, bulk: true}
edible: 0.6
families: [banana]
starch: true
substitutes: [green_plantain, potato]
nutrients: {source: usda-sr:09040, kcal: 89, protein: 1.09, fat: 0.33, carbohydrate: 22.84, estimate: true}
