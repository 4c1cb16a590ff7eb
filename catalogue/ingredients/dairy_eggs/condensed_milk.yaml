name: {fr: lait concentré sucré, en: condensed milk}
aliases: [sweetened condensed milk]
unit: g
grams: {ml: 1.29, tin: 397}
sold: {by: tin}
families: [tinned_milk]
components: [milk, sugar]
substitutes: [evaporated_milk, coconut_milk]
nutrients: {source: usda-sr:01095, kcal: 321, protein: 7.91, fat: 8.7, carbohydrate: 54.4}
