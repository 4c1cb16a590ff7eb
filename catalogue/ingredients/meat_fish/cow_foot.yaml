name: {fr: pied de bœuf, en: cow foot}
aliases: [pied de veau, cow heel, calf’s foot, cow leg, cow feet, كوارع, كرعين, patte de bœuf, bokoto]
local_names: {NG: cow leg}
unit: g
grams: {piece: 1200}
sold: {by: weight, size: 500}
edible: 0.4
contains: [meat]
families: [beef, red_meat, offal, trotters]
substitutes: [sheep_trotters, oxtail]
nutrients: {source: usda-sr:10102, kcal: 212, protein: 23.16, fat: 12.59, carbohydrate: 0, estimate: true}
