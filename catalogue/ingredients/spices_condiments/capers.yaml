name: {fr: câpres, en: capers}
aliases: [kabbar, كبار]
unit: g
grams: {tbsp: 8.6}
sold: {by: seasoning}
families: [vinegar]
substitutes: [gherkins, green_olives]
nutrients: {source: usda-sr:02054, kcal: 23, protein: 2.36, fat: 0.86, carbohydrate: 4.89}
