name: {fr: fruit à pain, en: breadfruit}
aliases: [friyapen, fruta-pão]
unit: g
grams: {piece: 1300}
sold: {by: piece}
edible: 0.78
starch: true
substitutes: [yam, potato, green_plantain]
nutrients: {source: usda-sr:09059, kcal: 103, protein: 1.07, fat: 0.23, carbohydrate: 27.12}
