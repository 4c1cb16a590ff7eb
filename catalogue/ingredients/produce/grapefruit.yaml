name: {fr: pamplemousse, en: grapefruit}
plural: {fr: pamplemousses, en: grapefruits}
unit: piece
grams: {piece: 450}
sold: {by: piece}
edible: 0.55
families: [citrus, fruit]
substitutes: [orange]
nutrients: {source: usda-sr:09111, kcal: 32, protein: 0.63, fat: 0.1, carbohydrate: 8.08}
