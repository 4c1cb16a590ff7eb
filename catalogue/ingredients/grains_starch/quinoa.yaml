name: {fr: quinoa, en: quinoa}
unit: g
grams: {ml: 0.71}
sold: {by: packet, size: 500}
starch: true
substitutes: [fonio, bulgur]
nutrients: {source: usda-sr:20035, kcal: 368, protein: 14.12, fat: 6.07, carbohydrate: 64.16}
