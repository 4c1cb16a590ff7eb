name: {fr: framboise, en: raspberry}
plural: {fr: framboises, en: raspberries}
unit: g
grams: {piece: 1.9, ml: 0.51}
sold: {by: weight, size: 125}
families: [fruit]
substitutes: [strawberry, blueberry]
nutrients: {source: usda-sr:09302, kcal: 52, protein: 1.2, fat: 0.65, carbohydrate: 11.94}
