name: {fr: poudre de pain de singe, en: baobab fruit powder}
aliases: [pain de singe, bouye, pulpe de baobab, gongolez, múcua, poudre de fruit de baobab, قنقليز]
local_names: {AO: múcua, SD: gongolez, SN: bouye}
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 100}
families: [baobab, fruit]
substitutes: [tamarind]
nutrients: {source: usda-sr:09322, kcal: 239, protein: 2.8, fat: 0.6, carbohydrate: 62.5, estimate: true}
