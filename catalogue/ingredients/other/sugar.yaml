name: {fr: sucre, en: sugar}
aliases: [sucre en poudre, caster sugar, granulated sugar, sukari, sucre blanc, sucre semoule, white sugar, sucre de canne, cane sugar, سكر, sucre cristallisé, golden caster sugar]
unit: g
grams: {tsp: 4.2}
sold: {by: weight, size: 250}
families: [sugar]
staple: true
substitutes: [brown_sugar, honey]
nutrients: {source: usda-sr:19335, kcal: 387, protein: 0, fat: 0, carbohydrate: 99.98}
