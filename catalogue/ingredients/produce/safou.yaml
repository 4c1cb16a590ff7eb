name: {fr: safou, en: safou}
plural: {fr: safous, en: safous}
aliases: [atanga, nsafu, African plum, bush pear]
local_names: {GA: atanga}
unit: piece
grams: {piece: 60}
sold: {by: piece, bulk: true}
edible: 0.65
substitutes: [avocado]
nutrients: {source: usda-sr:09038, kcal: 167, protein: 1.96, fat: 15.41, carbohydrate: 8.64, estimate: true}
