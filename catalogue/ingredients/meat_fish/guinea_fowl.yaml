name: {fr: pintade, en: guinea fowl}
aliases: [guinea hen]
unit: g
grams: {piece: 1200}
sold: {by: piece}
edible: 0.72
contains: [meat]
families: [poultry]
substitutes: [chicken, turkey]
cheaper: [chicken]
nutrients: {source: usda-sr:05151, kcal: 158, protein: 23.4, fat: 6.45, carbohydrate: 0}
