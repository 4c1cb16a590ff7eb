name: {fr: boerewors, en: boerewors}
aliases: [wors]
unit: g
grams: {piece: 150}
sold: {by: weight, size: 250}
families: [charcuterie, sausage]
components: [beef, pork, wheat_flour, ground_coriander, black_pepper, cloves, nutmeg, vinegar]
substitutes: [pork_sausage, merguez, minced_beef]
nutrients: {source: usda-sr:07063, kcal: 287, protein: 15.37, fat: 24.78, carbohydrate: 0.72, estimate: true}
