name: {fr: arachides crues, en: raw peanuts}
aliases: [cacahuètes crues, raw groundnuts]
local_names: {GH: raw groundnuts, NG: raw groundnuts}
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 100}
contains: [peanut]
substitutes: [roasted_peanuts, sunflower_seeds]
nutrients: {source: usda-sr:16087, kcal: 567, protein: 25.8, fat: 49.24, carbohydrate: 16.13}
