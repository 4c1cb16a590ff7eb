name: {fr: cœur de palmier, en: palm heart}
plural: {fr: cœurs de palmier, en: palm hearts}
aliases: [chou palmiste, heart of palm]
unit: g
grams: {piece: 33, tin: 220}
sold: {by: tin}
families: [palm, vegetable]
substitutes: [artichoke]
nutrients: {source: usda-sr:11961, kcal: 28, protein: 2.52, fat: 0.62, carbohydrate: 4.62}
