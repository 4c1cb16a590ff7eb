name: {fr: shito, en: shito}
aliases: [shitor]
unit: g
grams: {tbsp: 15}
contains: [fish, shellfish]
families: [chilli, prawn, cured_fish, onion, ginger, garlic, tomato, dried_shrimp, any_pepper]
substitutes: [chilli_paste, harissa]
nutrients: {source: usda-sr:11956, kcal: 213, protein: 5.06, fat: 14.08, carbohydrate: 23.33, estimate: true}
