name: {fr: foie de bœuf, en: beef liver}
aliases: [foie de génisse, ox liver, cow liver]
unit: g
grams: {slice: 110}
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, red_meat, offal, liver]
substitutes: [lamb_liver, chicken_liver, mushroom]
nutrients: {source: usda-sr:13325, kcal: 135, protein: 20.36, fat: 3.63, carbohydrate: 3.89}
