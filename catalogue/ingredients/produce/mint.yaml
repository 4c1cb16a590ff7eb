name: {fr: menthe, en: mint}
aliases: [menthe fraîche, fresh mint, spearmint, naanaa, mint leaves, feuilles de menthe, نعناع, nana]
unit: bunch
grams: {bunch: 50, sprig: 2, tbsp: 5.7}
sold: {by: bunch}
families: [mint, herb]
substitutes: [dried_mint, basil]
nutrients: {source: usda-sr:02065, kcal: 44, protein: 3.29, fat: 0.73, carbohydrate: 8.41}
