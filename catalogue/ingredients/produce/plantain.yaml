name: {fr: banane plantain, en: plantain}
plural: {fr: bananes plantain, en: plantains}
aliases: [makemba]
unit: piece
grams: {piece: 275}
sold: {by: piece, bulk: true}
edible: 0.65
components: [green_plantain, ripe_plantain]
starch: true
substitutes: [green_banana, sweet_potato, potato]
nutrients: {source: usda-sr:09277, kcal: 122, protein: 1.3, fat: 0.37, carbohydrate: 31.89}
