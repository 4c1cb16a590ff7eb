name: {fr: yet, en: yet (dried sea snail)}
aliases: [yète, yeet, cymbium]
local_names: {SN: yet}
unit: g
grams: {piece: 30}
sold: {by: weight, size: 50}
contains: [shellfish]
substitutes: [guedj, dried_shrimp, soumbala]
nutrients: {source: usda-sr:15177, kcal: 137, protein: 23.84, fat: 0.4, carbohydrate: 7.76, estimate: true}
