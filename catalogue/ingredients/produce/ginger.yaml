name: {fr: gingembre frais, en: fresh ginger}
aliases: [gingembre, ginger, root ginger, tangawizi, ginger root, ginger paste, pâte de gingembre, زنجبيل, djindja]
unit: g
grams: {piece: 30, slice: 4, tsp: 5}
sold: {by: weight, size: 50}
edible: 0.9
families: [ginger]
substitutes: [ground_ginger]
nutrients: {source: usda-sr:11216, kcal: 80, protein: 1.82, fat: 0.75, carbohydrate: 17.77}
