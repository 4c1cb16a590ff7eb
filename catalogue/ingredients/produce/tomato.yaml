name: {fr: tomate, en: tomato}
plural: {fr: tomates, en: tomatoes}
aliases: [tamaate, nyanya, maticha, plum tomato, Roma tomato, طماطم, مطيشة, ماطيشة, قوطة, بندورة, tomatoe]
unit: piece
grams: {piece: 120, slice: 20, ml: 0.79}
sold: {by: piece, bulk: true}
edible: 0.95
families: [tomato]
substitutes: [tinned_tomatoes]
nutrients: {source: usda-sr:11529, kcal: 18, protein: 0.88, fat: 0.2, carbohydrate: 3.89}
