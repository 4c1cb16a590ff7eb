name: {fr: lait d’amande, en: almond milk}
unit: ml
grams: {ml: 1}
sold: {by: volume, size: 1000}
components: [almonds]
substitutes: [soy_milk, milk]
nutrients: {source: usda-sr:14016, kcal: 38, protein: 0.42, fat: 1.04, carbohydrate: 6.67, estimate: true}
