name: {fr: chocolat, en: chocolate}
aliases: [pépites de chocolat, chocolate chips]
unit: g
grams: {ml: 0.7}
sold: {by: packet, size: 100}
contains: [tree_nut]
components: [dark_chocolate, milk_chocolate]
substitutes: [dark_chocolate, cocoa_powder]
nutrients: {source: usda-sr:19120, kcal: 535, protein: 7.65, fat: 29.66, carbohydrate: 59.4, estimate: true}
