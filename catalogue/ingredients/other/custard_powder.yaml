name: {fr: poudre à crème, en: custard powder}
aliases: [poudre à flan]
unit: g
grams: {tbsp: 8}
sold: {by: packet, size: 250}
components: [cornflour, vanilla_pod]
substitutes: [cornflour]
nutrients: {source: usda-sr:20027, kcal: 381, protein: 0.26, fat: 0.05, carbohydrate: 91.27, estimate: true}
