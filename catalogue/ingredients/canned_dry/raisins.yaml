name: {fr: raisins secs, en: raisins}
aliases: [sultanas, zbib]
unit: g
grams: {tbsp: 9}
substitutes: [dates, dried_apricots]
nutrients: {source: usda-sr:09298, kcal: 299, protein: 3.07, fat: 0.46, carbohydrate: 79.18}
