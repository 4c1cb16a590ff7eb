name: {fr: fruits rouges, en: mixed berries}
aliases: [berries]
unit: g
grams: {ml: 0.6}
sold: {by: weight, size: 250}
components: [strawberry, raspberry, blueberry]
substitutes: [strawberry]
nutrients: {source: usda-sr:09302, kcal: 52, protein: 1.2, fat: 0.65, carbohydrate: 11.94, estimate: true}
