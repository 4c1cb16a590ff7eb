name: {fr: graisse de mouton, en: lamb fat}
aliases: [graisse d’agneau, mutton fat, chehma, شحمة, لية]
unit: g
grams: {tbsp: 12.8}
sold: {by: weight, size: 100}
contains: [meat]
families: [lamb, red_meat, fatty_meat]
substitutes: [ghee, olive_oil]
nutrients: {source: usda-sr:04520, kcal: 902, protein: 0, fat: 100, carbohydrate: 0}
