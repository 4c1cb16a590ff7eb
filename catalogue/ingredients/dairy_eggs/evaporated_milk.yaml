name: {fr: lait concentré non sucré, en: evaporated milk}
aliases: [lait évaporé]
unit: ml
grams: {ml: 1.06, tin: 410}
sold: {by: tin}
contains: [milk]
families: [tinned_milk]
substitutes: [coconut_milk, cream, milk]
nutrients: {source: usda-sr:01214, kcal: 135, protein: 6.81, fat: 7.56, carbohydrate: 10.04}
