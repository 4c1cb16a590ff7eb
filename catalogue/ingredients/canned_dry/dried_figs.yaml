name: {fr: figue sèche, en: dried fig}
plural: {fr: figues sèches, en: dried figs}
aliases: [figue, fig, تين مجفف]
unit: g
grams: {piece: 18}
sold: {by: weight, size: 100}
families: [nuts_or_dried_fruit, dried_fruit, fruit]
substitutes: [dates, prunes]
cheaper: [dates]
nutrients: {source: usda-sr:09094, kcal: 249, protein: 3.3, fat: 0.93, carbohydrate: 63.87}
