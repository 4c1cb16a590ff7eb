name: {fr: nouilles instantanées, en: instant noodles}
aliases: [indomie, ramen]
unit: sachet
grams: {sachet: 70, piece: 70}
contains: [gluten, meat, milk]
families: [pasta, soy, poultry, chicken, palm, palm_oil, garlic, celery, onion, noodle, stock_cube]
starch: true
substitutes: [egg_noodles, vermicelli]
nutrients: {source: usda-sr:06583, kcal: 440, protein: 10.17, fat: 17.59, carbohydrate: 60.26}
