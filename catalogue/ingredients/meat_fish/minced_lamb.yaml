name: {fr: agneau haché, en: minced lamb}
aliases: [mouton haché, lamb mince, ground lamb]
unit: g
grams: {ml: 0.95}
sold: {by: weight, size: 250}
contains: [meat]
families: [lamb, red_meat, minced_meat]
substitutes: [minced_beef, lentils]
cheaper: [minced_beef]
nutrients: {source: usda-sr:17224, kcal: 282, protein: 16.56, fat: 23.41, carbohydrate: 0}
