name: {fr: langouste, en: spiny lobster}
plural: {fr: langoustes, en: spiny lobsters}
aliases: [homard, lobster, rock lobster]
unit: g
grams: {piece: 600}
sold: {by: piece}
edible: 0.35
contains: [shellfish]
substitutes: [prawns, white_fish_fillet]
cheaper: [prawns]
nutrients: {source: usda-sr:15154, kcal: 112, protein: 20.6, fat: 1.51, carbohydrate: 2.43}
