name: {fr: thon en conserve, en: tinned tuna}
aliases: [thon en boîte, thon à l’huile, canned tuna]
unit: tin
grams: {tin: 160}
sold: {by: tin}
edible: 0.7
contains: [fish]
families: [oily_fish, tuna]
substitutes: [tinned_sardines, tinned_chickpeas]
cheaper: [tinned_sardines]
nutrients: {source: usda-sr:15119, kcal: 198, protein: 29.13, fat: 8.21, carbohydrate: 0}
