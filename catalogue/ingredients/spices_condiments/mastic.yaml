name: {fr: mastic, en: mastic}
aliases: [meska, mistika]
unit: g
grams: {piece: 0.2, tsp: 3}
substitutes: [gum_arabic, cardamom]
nutrients: {source: usda-sr:02004, kcal: 313, protein: 7.61, fat: 8.36, carbohydrate: 74.97, estimate: true}
