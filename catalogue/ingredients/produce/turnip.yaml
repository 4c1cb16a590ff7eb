name: {fr: navet, en: turnip}
plural: {fr: navets, en: turnips}
aliases: [لفت]
unit: piece
grams: {piece: 130, ml: 0.64}
sold: {by: piece, bulk: true}
edible: 0.85
families: [vegetable]
substitutes: [radish, carrot]
nutrients: {source: usda-sr:11564, kcal: 28, protein: 0.9, fat: 0.1, carbohydrate: 6.43}
