name: {fr: cube de bouillon, en: stock cube}
plural: {fr: cubes de bouillon, en: stock cubes}
aliases: [cube, cube Maggi, Maggi, Maggi cube, Jumbo, cube Jumbo, Jumbo cube, Knorr, cube Knorr, Knorr cube, Royco, Royco cube, bouillon cube, seasoning cube, cube d’assaisonnement, tablette de bouillon, cube or, kub or, bouillon en poudre, stock powder, bouillon powder, seasoning powder, مكعب مرق, مكعب مرقة, cube Magi, Magi, Maggie, Onga cube, cube Adja, cube de Maggi]
unit: piece
grams: {piece: 10, tsp: 4}
sold: {by: piece}
components: [stock_cube, vegetable_stock_cube, shrimp_stock_cube, fish_stock_cube]
staple: true
substitutes: [vegetable_stock_cube, soumbala, salt]
nutrients: {source: usda-sr:06080, kcal: 267, protein: 16.66, fat: 13.88, carbohydrate: 18.01, estimate: true}
