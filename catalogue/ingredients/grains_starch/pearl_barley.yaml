name: {fr: orge perlé, en: pearl barley}
aliases: [orge, barley, شعير]
unit: g
grams: {ml: 0.84}
sold: {by: weight, size: 500}
contains: [gluten]
families: [barley]
starch: true
substitutes: [barley_grits, short_grain_rice]
nutrients: {source: usda-sr:20005, kcal: 352, protein: 9.91, fat: 1.16, carbohydrate: 77.72}
