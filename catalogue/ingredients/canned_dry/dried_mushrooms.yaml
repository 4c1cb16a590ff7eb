name: {fr: champignons séchés, en: dried mushrooms}
aliases: [shiitakés séchés, dried shiitake]
unit: g
grams: {piece: 3.6}
families: [mushroom]
substitutes: [mushroom]
nutrients: {source: usda-sr:11268, kcal: 296, protein: 9.58, fat: 0.99, carbohydrate: 75.37}
