name: {fr: pistache, en: pistachio}
plural: {fr: pistaches, en: pistachios}
aliases: [pistachio nuts, فستق]
unit: g
grams: {tbsp: 8, piece: 0.6}
sold: {by: weight, size: 100}
contains: [tree_nut]
families: [pistachio_or_egusi]
substitutes: [almonds, pumpkin_seeds]
cheaper: [almonds]
nutrients: {source: usda-sr:12151, kcal: 562, protein: 20.27, fat: 45.39, carbohydrate: 27.51}
