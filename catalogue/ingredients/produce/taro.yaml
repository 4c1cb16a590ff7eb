name: {fr: taro, en: taro}
aliases: [eddo, dasheen, amadumbe, nduma, arouille]
unit: g
grams: {piece: 150}
edible: 0.86
families: [taro]
starch: true
min_cook_minutes: 20
substitutes: [cocoyam, yam, potato]
nutrients: {source: usda-sr:11518, kcal: 112, protein: 1.5, fat: 0.2, carbohydrate: 26.46}
