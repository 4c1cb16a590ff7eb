name: {fr: cube de bouillon de légumes, en: vegetable stock cube}
plural: {fr: cubes de bouillon de légumes, en: vegetable stock cubes}
aliases: [vegetable bouillon]
unit: piece
grams: {piece: 10, tsp: 4}
sold: {by: piece}
families: [stock_cube, celery, soy]
components: [wheat_flour, onion, garlic, parsley]
staple: true
substitutes: [soumbala, salt]
nutrients: {source: usda-sr:06080, kcal: 267, protein: 16.66, fat: 13.88, carbohydrate: 18.01, estimate: true}
