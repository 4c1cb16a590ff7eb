name: {fr: cardon, en: cardoon}
plural: {fr: cardons, en: cardoons}
aliases: [khorchef]
unit: g
grams: {bunch: 1000}
edible: 0.5
families: [vegetable]
substitutes: [artichoke, chard, celery]
nutrients: {source: usda-sr:11122, kcal: 17, protein: 0.7, fat: 0.1, carbohydrate: 4.07}
