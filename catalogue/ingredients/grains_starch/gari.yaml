name: {fr: gari, en: gari}
aliases: [garri, semoule de manioc, farinha de pau, eba, yellow garri, white garri, garry]
local_names: {NG: garri}
unit: g
grams: {ml: 0.65}
sold: {by: weight, size: 500}
families: [cassava, tapioca]
starch: true
substitutes: [attieke]
nutrients: {source: usda-sr:20068, kcal: 358, protein: 0.19, fat: 0.02, carbohydrate: 88.69, estimate: true}
