name: {fr: raisins secs, en: raisins}
aliases: [sultanas, zbib, زبيب]
unit: g
grams: {tbsp: 9}
sold: {by: weight, size: 100}
families: [nuts_or_dried_fruit, grape, dried_fruit, fruit]
substitutes: [dates, dried_apricots]
nutrients: {source: usda-sr:09298, kcal: 299, protein: 3.07, fat: 0.46, carbohydrate: 79.18}
