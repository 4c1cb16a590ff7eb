name: {fr: cerise, en: cherry}
plural: {fr: cerises, en: cherries}
unit: g
grams: {piece: 8.2, ml: 0.58}
sold: {by: weight, size: 250}
edible: 0.9
families: [fruit]
substitutes: [strawberry, grapes]
nutrients: {source: usda-sr:09070, kcal: 63, protein: 1.06, fat: 0.2, carbohydrate: 16.01}
