name: {fr: chayote, en: chayote}
plural: {fr: chayotes, en: chayotes}
aliases: [chouchou, christophine, chayotte, chow-chow]
unit: piece
grams: {piece: 280}
edible: 0.85
families: [squash, vegetable]
substitutes: [courgette, green_papaya]
nutrients: {source: usda-sr:11149, kcal: 19, protein: 0.82, fat: 0.13, carbohydrate: 4.51}
