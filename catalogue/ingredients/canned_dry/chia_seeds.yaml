name: {fr: graines de chia, en: chia seeds}
unit: g
grams: {tbsp: 12}
sold: {by: packet, size: 200}
families: [seed]
substitutes: [linseed]
nutrients: {source: usda-sr:12006, kcal: 486, protein: 16.54, fat: 30.74, carbohydrate: 42.12}
