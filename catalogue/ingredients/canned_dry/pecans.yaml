name: {fr: noix de pécan, en: pecans}
aliases: [pecan nuts]
unit: g
grams: {tbsp: 7}
sold: {by: weight, size: 100}
contains: [tree_nut]
substitutes: [walnuts, sunflower_seeds]
cheaper: [walnuts]
nutrients: {source: usda-sr:12142, kcal: 691, protein: 9.17, fat: 71.97, carbohydrate: 13.86}
