name: {fr: datte, en: date}
plural: {fr: dattes, en: dates}
aliases: [deglet nour, tmar, تمر, بلح]
unit: g
grams: {piece: 8}
sold: {by: weight, size: 250}
edible: 0.9
families: [nuts_or_dried_fruit, date, dried_fruit, fruit]
substitutes: [dried_figs, raisins]
nutrients: {source: usda-sr:09087, kcal: 282, protein: 2.45, fat: 0.39, carbohydrate: 75.03}
