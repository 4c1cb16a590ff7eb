name: {fr: graisse végétale, en: vegetable shortening}
aliases: [shortening, cooking fat, Kimbo]
unit: g
grams: {tbsp: 12.8}
sold: {by: weight, size: 250}
families: [soy]
components: [palm_oil]
substitutes: [margarine, butter]
nutrients: {source: usda-sr:04031, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
