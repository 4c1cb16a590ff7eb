name: {fr: rognons, en: kidneys}
aliases: [rognon de bœuf, ox kidney, kidney, كلاوي]
unit: g
sold: {by: weight, size: 250}
edible: 0.9
contains: [meat]
families: [beef, lamb, red_meat, offal]
substitutes: [beef_liver, mushroom]
nutrients: {source: usda-sr:13323, kcal: 99, protein: 17.4, fat: 3.09, carbohydrate: 0.29}
