name: {fr: café soluble, en: instant coffee}
aliases: [café instantané]
unit: g
grams: {tsp: 1.5, sachet: 2}
sold: {by: sachet}
families: [coffee, caffeine]
substitutes: [ground_coffee]
nutrients: {source: usda-sr:14214, kcal: 353, protein: 12.2, fat: 0.5, carbohydrate: 75.4}
