name: {fr: doliques lablab, en: lablab beans}
aliases: [njahi, hyacinth beans, dolique d’Égypte]
unit: g
grams: {ml: 0.88}
families: [bean, pulse]
starch: true
min_cook_minutes: 60
substitutes: [kidney_beans, pigeon_peas]
nutrients: {source: usda-sr:16067, kcal: 344, protein: 23.9, fat: 1.69, carbohydrate: 60.74}
