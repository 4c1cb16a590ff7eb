name: {fr: macaronis, en: macaroni}
aliases: [coquillettes, short pasta]
unit: g
grams: {ml: 0.44, sachet: 500}
sold: {by: packet, size: 500}
contains: [gluten]
families: [pasta]
starch: true
substitutes: [spaghetti, rice_vermicelli]
nutrients: {source: usda-sr:20499, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
