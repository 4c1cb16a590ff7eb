name: {fr: bière, en: beer}
aliases: [bière blonde, lager]
unit: ml
grams: {ml: 1}
sold: {by: bottle, size: 330}
contains: [alcohol]
components: [pearl_barley]
substitutes: [sparkling_water]
nutrients: {source: usda-sr:14003, kcal: 43, protein: 0.46, fat: 0, carbohydrate: 3.55}
