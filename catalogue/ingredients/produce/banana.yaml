name: {fr: banane, en: banana}
plural: {fr: bananes, en: bananas}
aliases: [banane douce, ripe banana, موز, بنان]
unit: piece
grams: {piece: 170, ml: 1.44}
sold: {by: piece, bulk: true}
edible: 0.65
families: [banana, fruit]
substitutes: [mango]
nutrients: {source: usda-sr:09040, kcal: 89, protein: 1.09, fat: 0.33, carbohydrate: 22.84}
