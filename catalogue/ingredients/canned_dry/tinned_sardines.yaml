name: {fr: sardines à l’huile, en: tinned sardines}
aliases: [sardines en boîte, sardines en conserve, canned sardines, pilchards]
unit: tin
grams: {tin: 125}
sold: {by: tin}
edible: 0.72
contains: [fish]
families: [oily_fish, sardine]
substitutes: [tinned_mackerel, tinned_tuna, tinned_chickpeas]
nutrients: {source: usda-sr:15088, kcal: 208, protein: 24.62, fat: 11.45, carbohydrate: 0}
