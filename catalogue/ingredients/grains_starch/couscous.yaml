name: {fr: couscous, en: couscous}
aliases: [couscous de blé, graine de couscous, seksu, semoule de couscous, كسكس, كسكسي, كسكسو]
unit: g
grams: {ml: 0.73}
sold: {by: weight, size: 500}
contains: [gluten]
families: [semolina, couscous]
starch: true
substitutes: [bulgur, millet_couscous, fonio]
nutrients: {source: usda-sr:20028, kcal: 376, protein: 12.76, fat: 0.64, carbohydrate: 77.43}
