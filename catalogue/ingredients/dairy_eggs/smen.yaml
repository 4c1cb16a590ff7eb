name: {fr: smen, en: smen}
aliases: [beurre rance, fermented butter, سمن]
unit: g
grams: {tbsp: 12.8}
sold: {by: weight, size: 100}
components: [butter]
substitutes: [ghee, butter, olive_oil]
cheaper: [margarine, butter]
nutrients: {source: usda-sr:01003, kcal: 876, protein: 0.28, fat: 99.48, carbohydrate: 0, estimate: true}
