name: {fr: orange, en: orange}
plural: {fr: oranges, en: oranges}
aliases: [chungwa, برتقال, تشينة]
unit: piece
grams: {piece: 190, slice: 25}
sold: {by: piece, bulk: true}
edible: 0.7
families: [citrus, fruit]
substitutes: [pineapple, mango]
nutrients: {source: usda-sr:09200, kcal: 47, protein: 0.94, fat: 0.12, carbohydrate: 11.75}
