name: {fr: aubergine, en: aubergine}
plural: {fr: aubergines, en: aubergines}
aliases: [eggplant, brinjal, bringelle, biringanya, باذنجان, بتنجان, دنجال]
local_names: {KE: biringanya, MU: bringelle, TZ: biringanya}
unit: piece
grams: {piece: 300, ml: 0.38}
sold: {by: piece, bulk: true}
edible: 0.9
families: [aubergine, vegetable]
substitutes: [african_aubergine, courgette]
nutrients: {source: usda-sr:11209, kcal: 25, protein: 0.98, fat: 0.18, carbohydrate: 5.88}
