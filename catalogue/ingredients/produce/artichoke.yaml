name: {fr: artichaut, en: artichoke}
plural: {fr: artichauts, en: artichokes}
aliases: [globe artichoke, qoq, خرشوف, قوق, قنارية, قرنون]
unit: piece
grams: {piece: 300}
sold: {by: piece, bulk: true}
edible: 0.3
families: [vegetable]
min_cook_minutes: 10
cook_first: {fr: "Parez les fonds et faites-les bouillir environ 20 min, jusqu’à ce qu’ils soient tendres.", en: "Trim to the hearts and boil for about 20 min, until tender."}
substitutes: [cardoon, palm_heart, fennel]
nutrients: {source: usda-sr:11007, kcal: 47, protein: 3.27, fat: 0.15, carbohydrate: 10.51}
