name: {fr: calices de kapokier, en: kapok calyces}
aliases: [fleurs de kapokier, voaga]
local_names: {BF: voaga}
unit: g
grams: {tbsp: 6}
sold: {by: weight, size: 50}
families: [mucilaginous]
substitutes: [dried_okra, okra]
nutrients: {source: usda-sr:02066, kcal: 285, protein: 19.93, fat: 6.03, carbohydrate: 52.04, estimate: true}
