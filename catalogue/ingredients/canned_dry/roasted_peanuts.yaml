name: {fr: arachides grillées, en: roasted peanuts}
aliases: [cacahuètes grillées, roasted groundnuts]
local_names: {GH: roasted groundnuts, NG: roasted groundnuts}
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 100}
contains: [peanut]
substitutes: [cashews, sunflower_seeds]
nutrients: {source: usda-sr:16390, kcal: 585, protein: 23.68, fat: 49.66, carbohydrate: 21.51}
