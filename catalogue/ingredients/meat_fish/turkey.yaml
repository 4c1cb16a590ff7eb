name: {fr: dinde, en: turkey}
aliases: [dindon, escalope de dinde, blanc de dinde, turkey breast, ailes de dinde, turkey wings, ديك رومي, croupion de dinde, turkey tail]
unit: g
grams: {slice: 120}
sold: {by: weight, size: 250}
edible: 0.85
contains: [meat]
families: [poultry]
substitutes: [chicken, veal, tofu]
nutrients: {source: usda-sr:05165, kcal: 143, protein: 21.64, fat: 5.64, carbohydrate: 0}
