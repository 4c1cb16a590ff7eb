name: {fr: blé en grains, en: wheat berries}
aliases: [grains de blé, whole wheat grains, قمح]
unit: g
grams: {ml: 0.81}
sold: {by: weight, size: 500}
contains: [gluten]
starch: true
substitutes: [pearl_barley, sorghum]
nutrients: {source: usda-sr:20076, kcal: 339, protein: 13.68, fat: 2.47, carbohydrate: 71.13}
