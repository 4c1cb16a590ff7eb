name: {fr: dinde, en: turkey}
aliases: [dindon]
unit: g
grams: {slice: 120}
edible: 0.85
contains: [meat]
families: [poultry]
substitutes: [chicken, veal, tofu]
nutrients: {source: usda-sr:05165, kcal: 143, protein: 21.64, fat: 5.64, carbohydrate: 0}
