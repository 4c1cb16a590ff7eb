name: {fr: langues d’oiseau, en: orzo}
aliases: [lsan asfour, tlitli, لسان عصفور, لسان العصفور]
local_names: {DZ: tlitli, TN: lsan asfour}
unit: g
grams: {ml: 0.75}
sold: {by: packet, size: 250}
contains: [gluten]
families: [pasta]
starch: true
substitutes: [vermicelli, rice_vermicelli]
nutrients: {source: usda-sr:20499, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
