name: {fr: beurre de karité, en: shea butter}
aliases: [karité, shea oil, moo yaa]
unit: g
grams: {tbsp: 13.6}
sold: {by: weight, size: 100}
contains: [tree_nut]
substitutes: [vegetable_oil, coconut_oil]
nutrients: {source: usda-sr:04536, kcal: 884, protein: 0, fat: 100, carbohydrate: 0}
