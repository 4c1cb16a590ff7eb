name: {fr: lentilles corail, en: red lentils}
aliases: [lentilles rouges, masoor dal]
unit: g
grams: {ml: 0.8}
families: [lentil, pulse]
starch: true
min_cook_minutes: 10
substitutes: [split_peas, lentils]
nutrients: {source: usda-sr:16144, kcal: 345, protein: 24.95, fat: 2.17, carbohydrate: 59.15}
