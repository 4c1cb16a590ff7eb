name: {fr: pruneau, en: prune}
plural: {fr: pruneaux, en: prunes}
aliases: [dried plums, plum, برقوق مجفف, قراصيا]
unit: g
grams: {piece: 10}
sold: {by: weight, size: 250}
families: [nuts_or_dried_fruit, dried_fruit, fruit]
substitutes: [dried_apricots, dates]
nutrients: {source: usda-sr:09291, kcal: 240, protein: 2.18, fat: 0.38, carbohydrate: 63.88}
