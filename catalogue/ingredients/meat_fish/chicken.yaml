name: {fr: poulet, en: chicken}
aliases: [poulet entier, whole chicken, djaj, kuku, ginaar, poule, poulet fermier, poulet bicyclette, poulet de chair, chicken pieces, viande de poulet, دجاج, دجاجة, فراخ, فرخة]
unit: g
grams: {piece: 1400}
sold: {by: weight, size: 250}
edible: 0.68
contains: [meat]
families: [chicken, poultry]
substitutes: [chicken_thigh, guinea_fowl, tinned_chickpeas]
nutrients: {source: usda-sr:05006, kcal: 215, protein: 18.6, fat: 15.06, carbohydrate: 0}
