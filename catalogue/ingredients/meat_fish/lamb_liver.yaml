name: {fr: foie d’agneau, en: lamb’s liver}
aliases: [foie de mouton, lamb liver]
unit: g
grams: {slice: 100}
sold: {by: weight, size: 250}
contains: [meat]
families: [lamb, red_meat, offal, liver]
substitutes: [beef_liver, chicken_liver, mushroom]
cheaper: [beef_liver]
nutrients: {source: usda-sr:17199, kcal: 139, protein: 20.38, fat: 5.02, carbohydrate: 1.78}
