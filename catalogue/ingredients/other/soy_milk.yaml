name: {fr: lait de soja, en: soya milk}
aliases: [soy milk, boisson au soja]
unit: ml
grams: {ml: 1.01}
sold: {by: volume, size: 1000}
families: [soy]
substitutes: [milk, coconut_milk]
nutrients: {source: usda-sr:16120, kcal: 54, protein: 3.27, fat: 1.75, carbohydrate: 6.28}
