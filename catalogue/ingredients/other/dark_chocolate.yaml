name: {fr: chocolat noir, en: dark chocolate}
aliases: [chocolat pâtissier, plain chocolate]
unit: g
grams: {tbsp: 10}
sold: {by: packet, size: 100}
families: [soy]
components: [cocoa_powder, sugar, milk_powder]
substitutes: [cocoa_powder]
nutrients: {source: usda-sr:19902, kcal: 546, protein: 4.88, fat: 31.28, carbohydrate: 61.17}
