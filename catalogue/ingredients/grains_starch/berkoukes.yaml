name: {fr: berkoukes, en: berkoukes}
aliases: [petits plombs, mhamsa, giant couscous, بركوكس, محمصة]
unit: g
grams: {ml: 0.72}
sold: {by: weight, size: 500}
contains: [gluten]
families: [pasta, semolina, couscous]
starch: true
substitutes: [orzo, millet_pellets]
nutrients: {source: usda-sr:20028, kcal: 376, protein: 12.76, fat: 0.64, carbohydrate: 77.43, estimate: true}
