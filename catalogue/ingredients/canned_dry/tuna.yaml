name: {fr: thon, en: tuna}
aliases: [tuna fish, تونة]
unit: g
grams: {tin: 160, slice: 160, ml: 0.64}
sold: {by: weight, size: 250}
components: [fresh_tuna, tinned_tuna]
substitutes: [tinned_sardines, tinned_chickpeas]
nutrients: {source: usda-sr:15127, kcal: 109, protein: 24.4, fat: 0.49, carbohydrate: 0, estimate: true}
