name: {fr: abricot sec, en: dried apricot}
plural: {fr: abricots secs, en: dried apricots}
aliases: [مشمش مجفف]
unit: g
grams: {piece: 7}
sold: {by: weight, size: 100}
families: [nuts_or_dried_fruit, apricot, dried_fruit, fruit]
substitutes: [prunes, raisins]
cheaper: [raisins]
nutrients: {source: usda-sr:09032, kcal: 241, protein: 3.39, fat: 0.51, carbohydrate: 62.64}
