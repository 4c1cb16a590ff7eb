name: {fr: mascarpone, en: mascarpone}
unit: g
grams: {tbsp: 14.5}
sold: {by: jar, size: 250}
contains: [milk]
families: [cheese]
substitutes: [cream_cheese]
cheaper: [cream_cheese]
nutrients: {source: usda-sr:01017, kcal: 342, protein: 5.93, fat: 34.24, carbohydrate: 4.07, estimate: true}
