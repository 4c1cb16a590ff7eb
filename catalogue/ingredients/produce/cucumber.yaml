name: {fr: concombre, en: cucumber}
plural: {fr: concombres, en: cucumbers}
aliases: [khiar, خيار, English cucumber]
unit: piece
grams: {piece: 300, slice: 7, ml: 0.46}
sold: {by: piece, bulk: true}
edible: 0.95
families: [cucumber, vegetable]
substitutes: [courgette, radish]
nutrients: {source: usda-sr:11205, kcal: 15, protein: 0.65, fat: 0.11, carbohydrate: 3.63}
