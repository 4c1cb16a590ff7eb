name: {fr: riz brisé, en: broken rice}
aliases: [brisures de riz, riz cassé]
unit: g
grams: {ml: 0.8}
sold: {by: weight, size: 500}
families: [rice]
starch: true
substitutes: [rice, basmati_rice]
nutrients: {source: usda-sr:20444, kcal: 365, protein: 7.13, fat: 0.66, carbohydrate: 79.95}
