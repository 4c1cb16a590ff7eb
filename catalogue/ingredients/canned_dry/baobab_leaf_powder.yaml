name: {fr: poudre de feuilles de baobab, en: baobab leaf powder}
aliases: [lalo, kuka]
local_names: {GH: kuka, ML: namougou, NG: kuka, SN: lalo}
unit: g
grams: {tbsp: 6}
sold: {by: weight, size: 50}
families: [leafy_green, mucilaginous, green_vegetable, vegetable, baobab, baobab_leaf]
substitutes: [dried_okra, dried_jute_leaves]
nutrients: {source: usda-sr:02066, kcal: 285, protein: 19.93, fat: 6.03, carbohydrate: 52.04, estimate: true}
