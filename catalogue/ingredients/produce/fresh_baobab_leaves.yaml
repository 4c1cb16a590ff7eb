name: {fr: feuilles de baobab fraîches, en: fresh baobab leaves}
aliases: [feuilles fraîches de baobab]
unit: g
grams: {bunch: 150}
sold: {by: bunch}
families: [leafy_green, mucilaginous, green_vegetable, vegetable, baobab, baobab_leaf]
substitutes: [jute_leaves, baobab_leaf_powder, okra]
nutrients: {source: usda-sr:11222, kcal: 64, protein: 9.4, fat: 1.4, carbohydrate: 8.28, estimate: true}
