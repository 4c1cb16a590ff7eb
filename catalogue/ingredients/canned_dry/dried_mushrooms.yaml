name: {fr: champignons séchés, en: dried mushrooms}
aliases: [shiitakés séchés, dried shiitake]
unit: g
grams: {piece: 3.6}
sold: {by: weight, size: 25}
families: [mushroom]
min_cook_minutes: 5
cook_first: {fr: "Faites tremper 30 min, rincez, puis faites bouillir 10 min.", en: "Soak for 30 min, rinse, then boil for 10 min."}
substitutes: [mushroom]
nutrients: {source: usda-sr:11268, kcal: 296, protein: 9.58, fat: 0.99, carbohydrate: 75.37}
