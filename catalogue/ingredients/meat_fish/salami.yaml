name: {fr: saucisson, en: salami}
aliases: [saucisson sec, pepperoni]
unit: g
grams: {slice: 10, piece: 250}
sold: {by: weight, size: 100}
contains: [milk]
families: [charcuterie, sausage]
components: [pork, beef, garlic, black_pepper, red_wine]
substitutes: [ham, corned_beef]
nutrients: {source: usda-sr:07071, kcal: 407, protein: 22.58, fat: 33.72, carbohydrate: 1.6}
