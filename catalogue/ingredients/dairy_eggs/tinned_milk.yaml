name: {fr: lait concentré, en: tinned milk}
aliases: [canned milk, lait en boîte]
unit: g
grams: {ml: 1.15, tin: 400}
sold: {by: tin}
components: [condensed_milk, evaporated_milk]
substitutes: [coconut_milk]
nutrients: {source: usda-sr:01095, kcal: 321, protein: 7.91, fat: 8.7, carbohydrate: 54.4, estimate: true}
