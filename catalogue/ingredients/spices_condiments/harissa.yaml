name: {fr: harissa, en: harissa}
aliases: [hrissa]
unit: g
grams: {tsp: 5}
families: [chilli, garlic, coriander]
substitutes: [chilli_paste, chilli_powder, paprika]
nutrients: {source: usda-sr:06961, kcal: 21, protein: 0.9, fat: 0.6, carbohydrate: 3.9, estimate: true}
