name: {fr: fromage de chèvre, en: goat’s cheese}
aliases: [goat cheese, bûche de chèvre]
unit: g
grams: {slice: 20, tbsp: 9}
sold: {by: packet, size: 150}
contains: [milk]
families: [cheese]
substitutes: [feta, fresh_cheese]
nutrients: {source: usda-sr:01157, kcal: 364, protein: 21.58, fat: 29.84, carbohydrate: 0.12}
