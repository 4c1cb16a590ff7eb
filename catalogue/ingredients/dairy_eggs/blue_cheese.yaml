name: {fr: fromage bleu, en: blue cheese}
aliases: [roquefort, gorgonzola]
unit: g
grams: {ml: 0.56}
sold: {by: weight, size: 100}
contains: [milk]
families: [cheese]
substitutes: [goat_cheese, feta]
nutrients: {source: usda-sr:01004, kcal: 353, protein: 21.4, fat: 28.74, carbohydrate: 2.34}
