name: {fr: cube de bouillon, en: stock cube}
plural: {fr: cubes de bouillon, en: stock cubes}
aliases: [cube Maggi, Maggi, Jumbo, bouillon cube, seasoning cube]
unit: piece
grams: {piece: 10}
contains: [meat, gluten]
families: [stock_cube, celery, soy, onion, red_meat, poultry, chicken, beef, garlic]
staple: true
substitutes: [vegetable_stock_cube, soumbala, salt]
nutrients: {source: usda-sr:06080, kcal: 267, protein: 16.66, fat: 13.88, carbohydrate: 18.01}
