name: {fr: jus de pomme, en: apple juice}
unit: ml
grams: {ml: 1.03}
sold: {by: volume, size: 500}
components: [apple]
substitutes: [orange_juice]
nutrients: {source: usda-sr:09016, kcal: 46, protein: 0.1, fat: 0.13, carbohydrate: 11.3}
