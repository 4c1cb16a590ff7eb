name: {fr: pâtes, en: pasta}
aliases: [pâtes alimentaires, penne, tagliatelles, fusilli, farfalle, rigatoni, linguine, fettuccine, معكرونة, مكرونة, مقرونة]
unit: g
grams: {ml: 0.44, sachet: 500}
sold: {by: packet, size: 500}
contains: [egg]
components: [macaroni, spaghetti]
starch: true
substitutes: [macaroni, spaghetti, rice_vermicelli]
nutrients: {source: usda-sr:20499, kcal: 371, protein: 13.04, fat: 1.51, carbohydrate: 74.67}
