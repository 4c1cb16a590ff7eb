name: {fr: chocolat au lait, en: milk chocolate}
unit: g
grams: {ml: 0.7}
sold: {by: packet, size: 100}
families: [soy]
components: [cocoa_powder, sugar, milk_powder]
substitutes: [dark_chocolate]
nutrients: {source: usda-sr:19120, kcal: 535, protein: 7.65, fat: 29.66, carbohydrate: 59.4}
