name: {fr: haricots verts, en: green beans}
aliases: [French beans, string beans, فاصوليا خضراء, لوبيا خضراء]
unit: g
grams: {ml: 0.46}
sold: {by: weight, size: 250}
edible: 0.9
families: [bean, green_vegetable, vegetable]
substitutes: [peas, courgette]
nutrients: {source: usda-sr:11052, kcal: 31, protein: 1.83, fat: 0.22, carbohydrate: 6.97}
