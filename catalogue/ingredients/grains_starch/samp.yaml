name: {fr: maïs concassé, en: samp}
aliases: [hominy, cracked maize, stampmielies]
local_names: {KE: muthokoi}
unit: g
grams: {ml: 0.72}
sold: {by: weight, size: 500}
families: [maize]
starch: true
substitutes: [maize_grits]
nutrients: {source: usda-sr:20522, kcal: 370, protein: 7.11, fat: 1.75, carbohydrate: 79.45, estimate: true}
