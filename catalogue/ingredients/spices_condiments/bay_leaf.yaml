name: {fr: feuille de laurier, en: bay leaf}
plural: {fr: feuilles de laurier, en: bay leaves}
aliases: [laurier, bay, ورق الغار, ورق لورا, رند]
unit: piece
grams: {piece: 0.2, tsp: 0.6}
sold: {by: seasoning}
edible: 0.1
staple: true
substitutes: [thyme]
nutrients: {source: usda-sr:02004, kcal: 313, protein: 7.61, fat: 8.36, carbohydrate: 74.97}
