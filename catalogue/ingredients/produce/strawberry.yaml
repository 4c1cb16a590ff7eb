name: {fr: fraise, en: strawberry}
plural: {fr: fraises, en: strawberries}
aliases: [فراولة]
unit: g
grams: {piece: 15, ml: 0.67}
sold: {by: weight, size: 250}
edible: 0.94
families: [fruit]
substitutes: [mango, guava]
nutrients: {source: usda-sr:09316, kcal: 32, protein: 0.67, fat: 0.3, carbohydrate: 7.68}
