name: {fr: macabo, en: cocoyam}
plural: {fr: macabos, en: cocoyams}
aliases: [malanga, tannia, yautia]
unit: g
grams: {piece: 200}
edible: 0.86
families: [taro]
starch: true
min_cook_minutes: 20
substitutes: [taro, yam, potato]
nutrients: {source: usda-sr:11991, kcal: 98, protein: 1.46, fat: 0.4, carbohydrate: 23.63}
