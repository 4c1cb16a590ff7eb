name: {fr: fromage à tartiner, en: cream cheese}
aliases: [fromage à la crème]
unit: g
grams: {tbsp: 14.5}
sold: {by: packet, size: 150}
contains: [milk]
families: [cheese]
substitutes: [fresh_cheese, processed_cheese]
nutrients: {source: usda-sr:01017, kcal: 342, protein: 5.93, fat: 34.24, carbohydrate: 4.07}
