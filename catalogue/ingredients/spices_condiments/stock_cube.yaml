name: {fr: cube de bouillon bœuf ou poulet, en: beef or chicken stock cube}
plural: {fr: cubes de bouillon bœuf ou poulet, en: beef or chicken stock cubes}
aliases: [cube de bouillon de bœuf, cube de bouillon de poulet, cube de bouillon de volaille, bouillon cube de volaille, cube Maggi poulet, Maggi poulet, Jumbo poulet, chicken stock cube, beef stock cube, chicken bouillon cube, beef bouillon cube, chicken bouillon, beef bouillon, chicken seasoning cube, Royco beef cube, tablette de bouillon de bœuf, tablette de bouillon de volaille, Knorr chicken, Knorr beef, Maggi chicken]
unit: piece
grams: {piece: 10, tsp: 4}
sold: {by: piece}
families: [stock_cube, celery, soy]
components: [beef, chicken, wheat_flour, onion, garlic]
staple: true
substitutes: [vegetable_stock_cube, soumbala, salt]
nutrients: {source: usda-sr:06080, kcal: 267, protein: 16.66, fat: 13.88, carbohydrate: 18.01}
