name: {fr: radis, en: radish}
plural: {fr: radis, en: radishes}
aliases: [فجل]
unit: g
grams: {piece: 12, bunch: 220, ml: 0.54}
sold: {by: bunch}
edible: 0.9
families: [vegetable]
substitutes: [turnip, cucumber]
nutrients: {source: usda-sr:11429, kcal: 16, protein: 0.68, fat: 0.1, carbohydrate: 3.4}
