name: {fr: boerewors, en: boerewors}
aliases: [wors]
unit: g
grams: {piece: 150}
sold: {by: weight, size: 250}
contains: [meat, pork, gluten]
families: [beef, red_meat, coriander, charcuterie, sausage, peppercorn, any_pepper, clove, nutmeg]
components: [beef, pork, wheat_flour, ground_coriander, black_pepper, cloves, nutmeg, vinegar]
substitutes: [pork_sausage, merguez, minced_beef]
nutrients: {source: usda-sr:07063, kcal: 287, protein: 15.37, fat: 24.78, carbohydrate: 0.72, estimate: true}
