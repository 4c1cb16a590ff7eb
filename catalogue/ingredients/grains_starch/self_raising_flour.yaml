name: {fr: farine à levure incorporée, en: self-raising flour}
aliases: [self-rising flour, farine à gâteaux]
unit: g
grams: {ml: 0.52}
sold: {by: weight, size: 500}
families: [flour]
components: [wheat_flour, baking_powder]
starch: true
substitutes: [wheat_flour]
nutrients: {source: usda-sr:20082, kcal: 354, protein: 9.89, fat: 0.97, carbohydrate: 74.22}
