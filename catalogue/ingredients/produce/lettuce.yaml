name: {fr: laitue, en: lettuce}
plural: {fr: laitues, en: lettuces}
aliases: [salade verte, batavia, green salad, romaine, romaine lettuce, iceberg lettuce, خس, feuilles de salade]
unit: piece
grams: {piece: 300, ml: 0.19}
sold: {by: piece}
edible: 0.8
substitutes: [watercress, rocket]
nutrients: {source: usda-sr:11253, kcal: 15, protein: 1.36, fat: 0.15, carbohydrate: 2.87}
