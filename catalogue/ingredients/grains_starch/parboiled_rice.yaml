name: {fr: riz étuvé, en: parboiled rice}
aliases: [easy-cook rice, sella rice]
unit: g
grams: {ml: 0.78}
sold: {by: weight, size: 500}
families: [rice]
starch: true
substitutes: [rice, basmati_rice]
nutrients: {source: usda-sr:20446, kcal: 374, protein: 7.51, fat: 1.03, carbohydrate: 80.89}
