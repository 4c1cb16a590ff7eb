name: {fr: abricot, en: apricot}
plural: {fr: abricots, en: apricots}
aliases: [مشمش, مشماش]
unit: g
grams: {piece: 35}
sold: {by: weight, size: 250}
edible: 0.93
families: [apricot, fruit]
substitutes: [peach, mango]
nutrients: {source: usda-sr:09021, kcal: 48, protein: 1.4, fat: 0.39, carbohydrate: 11.12}
