name: {fr: poulet fumé, en: smoked chicken}
aliases: [poulet boucané]
unit: g
grams: {piece: 1100}
edible: 0.68
contains: [meat]
families: [chicken, poultry, dried_meat]
substitutes: [chicken, smoked_fish, dried_mushrooms]
nutrients: {source: usda-sr:43390, kcal: 208, protein: 28.1, fat: 9.7, carbohydrate: 0, estimate: true}
