name: {fr: sauce soja, en: soy sauce}
aliases: [soya sauce, siave]
unit: ml
grams: {tbsp: 16}
contains: [gluten]
families: [soy]
substitutes: [salt, soumbala]
nutrients: {source: usda-sr:16123, kcal: 53, protein: 8.14, fat: 0.57, carbohydrate: 4.93}
