name: {fr: noix, en: nuts}
aliases: [fruits à coque, mixed nuts, مكسرات, بندق]
unit: g
grams: {tbsp: 8, piece: 4}
sold: {by: weight, size: 100}
components: [walnuts, almonds, cashews, hazelnuts, roasted_peanuts]
substitutes: [sunflower_seeds, pumpkin_seeds]
nutrients: {source: usda-sr:12155, kcal: 654, protein: 15.23, fat: 65.21, carbohydrate: 13.71, estimate: true}
