name: {fr: spaghettis, en: spaghetti}
unit: g
grams: {sachet: 500}
sold: {by: packet, size: 500}
contains: [gluten]
families: [pasta]
starch: true
substitutes: [macaroni, vermicelli, rice_vermicelli]
nutrients: {source: usda-sr:20420, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
