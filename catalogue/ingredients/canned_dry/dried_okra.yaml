name: {fr: gombo séché, en: dried okra}
aliases: [poudre de gombo, gombo sec, okra powder, weika, djoumblé, ويكة]
local_names: {CI: djoumblé, SD: weika}
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 50}
families: [okra, mucilaginous, vegetable]
substitutes: [okra, baobab_leaf_powder]
nutrients: {source: usda-sr:02066, kcal: 285, protein: 19.93, fat: 6.03, carbohydrate: 52.04, estimate: true}
