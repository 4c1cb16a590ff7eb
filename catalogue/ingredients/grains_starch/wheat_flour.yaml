name: {fr: farine de blé, en: plain flour}
aliases: [farine, flour, wheat flour, all-purpose flour, bread flour, white flour, farine blanche, farine de froment, دقيق, طحين, فرينة, unga wa ngano, farine T45, farine T55, farine tout usage, ngano]
unit: g
grams: {ml: 0.53}
sold: {by: weight, size: 500}
contains: [gluten]
starch: true
staple: true
substitutes: [wholemeal_flour, rice_flour]
nutrients: {source: usda-sr:20481, kcal: 364, protein: 10.33, fat: 0.98, carbohydrate: 76.31}
