name: {fr: artichaut, en: artichoke}
plural: {fr: artichauts, en: artichokes}
aliases: [globe artichoke, qoq]
unit: piece
grams: {piece: 300}
edible: 0.3
families: [vegetable]
substitutes: [cardoon, palm_heart, fennel]
nutrients: {source: usda-sr:11007, kcal: 47, protein: 3.27, fat: 0.15, carbohydrate: 10.51}
