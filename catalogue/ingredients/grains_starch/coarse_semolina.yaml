name: {fr: semoule grosse, en: coarse semolina}
aliases: [semoule moyenne, medium semolina]
unit: g
grams: {ml: 0.7}
sold: {by: weight, size: 500}
contains: [gluten]
families: [semolina]
starch: true
substitutes: [fine_semolina, maize_grits]
nutrients: {source: usda-sr:20466, kcal: 360, protein: 12.68, fat: 1.05, carbohydrate: 72.83}
