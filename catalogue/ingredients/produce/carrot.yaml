name: {fr: carotte, en: carrot}
plural: {fr: carottes, en: carrots}
aliases: [khizzou, karoti, carote, carrotte, carot, جزر, خيزو, زرودية, سفنارية]
unit: piece
grams: {piece: 100, ml: 0.6}
sold: {by: piece, bulk: true}
edible: 0.89
families: [vegetable]
substitutes: [butternut, turnip]
nutrients: {source: usda-sr:11124, kcal: 41, protein: 0.93, fat: 0.24, carbohydrate: 9.58}
