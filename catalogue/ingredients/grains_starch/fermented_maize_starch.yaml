name: {fr: amidon de maïs fermenté, en: fermented maize starch}
aliases: [ogi, akamu]
local_names: {NG: ogi}
unit: g
grams: {ml: 1.1}
sold: {by: weight, size: 250}
edible: 0.55
families: [maize]
starch: true
substitutes: [fermented_maize_dough, cornflour]
nutrients: {source: usda-sr:20018, kcal: 375, protein: 5.59, fat: 1.39, carbohydrate: 82.75, estimate: true}
