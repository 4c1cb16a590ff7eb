name: {fr: chou-fleur, en: cauliflower}
plural: {fr: choux-fleurs, en: cauliflowers}
aliases: [chiflor, choufleur, قرنبيط, شفلور]
unit: piece
grams: {piece: 900, ml: 0.69}
sold: {by: piece}
edible: 0.65
families: [cabbage, vegetable]
substitutes: [cabbage, courgette]
nutrients: {source: usda-sr:11135, kcal: 25, protein: 1.92, fat: 0.28, carbohydrate: 4.97}
