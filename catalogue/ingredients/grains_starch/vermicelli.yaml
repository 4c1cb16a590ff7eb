name: {fr: vermicelles, en: vermicelli}
aliases: [cheveux d’ange, angel hair, chaariya, شعرية, شعيرية]
local_names: {MA: chaariya}
unit: g
grams: {ml: 0.4, sachet: 250}
sold: {by: packet, size: 250}
contains: [gluten]
families: [pasta, noodle, vermicelli]
starch: true
substitutes: [spaghetti, orzo, rice_vermicelli]
nutrients: {source: usda-sr:20420, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
