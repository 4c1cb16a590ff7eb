name: {fr: langues d’oiseau, en: orzo}
aliases: [lsan asfour, tlitli]
unit: g
grams: {ml: 0.75}
contains: [gluten]
families: [pasta]
starch: true
substitutes: [vermicelli, short_grain_rice]
nutrients: {source: usda-sr:20499, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
