name: {fr: aneth, en: dill}
aliases: [shabat, anet, شبت]
unit: bunch
grams: {bunch: 40, sprig: 1, tbsp: 3}
sold: {by: bunch}
families: [herb]
substitutes: [parsley]
nutrients: {source: usda-sr:02045, kcal: 43, protein: 3.46, fat: 1.12, carbohydrate: 7.02}
