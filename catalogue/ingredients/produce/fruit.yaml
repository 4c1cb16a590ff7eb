name: {fr: fruits frais, en: fresh fruit}
aliases: [fruits de saison, mixed fruit, seasonal fruit]
unit: g
grams: {ml: 0.7}
sold: {by: weight, size: 500}
edible: 0.7
components: [mango, banana, orange, pineapple, papaya, apple, grapes]
nutrients: {source: usda-sr:09176, kcal: 60, protein: 0.82, fat: 0.38, carbohydrate: 14.98, estimate: true}
