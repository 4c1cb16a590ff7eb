name: {fr: riz cuit, en: cooked rice}
aliases: [cooked white rice]
unit: g
grams: {ml: 0.66}
sold: {by: weight, size: 250}
components: [rice]
starch: true
nutrients: {source: usda-sr:20045, kcal: 130, protein: 2.69, fat: 0.28, carbohydrate: 28.17}
