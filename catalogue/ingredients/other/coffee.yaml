name: {fr: café, en: coffee}
aliases: [قهوة]
unit: g
grams: {tbsp: 6, sachet: 2}
sold: {by: packet, size: 100}
components: [ground_coffee, instant_coffee]
substitutes: [instant_coffee]
nutrients: {source: usda-sr:14214, kcal: 353, protein: 12.2, fat: 0.5, carbohydrate: 75.4, estimate: true}
