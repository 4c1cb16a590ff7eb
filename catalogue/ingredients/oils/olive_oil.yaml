name: {fr: huile d’olive, en: olive oil}
aliases: [zit zitoun, زيت زيتون, زيت الزيتون]
unit: ml
grams: {ml: 0.91}
sold: {by: volume, size: 250}
families: [oil]
staple: true
substitutes: [vegetable_oil]
cheaper: [vegetable_oil]
nutrients: {source: usda-sr:04053, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
