name: {fr: pastèque, en: watermelon}
aliases: [melon d’eau, tikiti maji, water melon, dellah, دلاح, دلاع, بطيخ أحمر]
unit: g
grams: {piece: 4000, slice: 400, ml: 1.15}
sold: {by: piece}
edible: 0.55
families: [fruit]
substitutes: [melon]
nutrients: {source: usda-sr:09326, kcal: 30, protein: 0.61, fat: 0.15, carbohydrate: 7.55}
