name: {fr: cardamome, en: cardamom}
aliases: [iliki, elachi, korarima]
unit: g
grams: {piece: 0.2, tsp: 2}
families: [cardamom]
substitutes: [cinnamon, allspice]
nutrients: {source: usda-sr:02006, kcal: 311, protein: 10.76, fat: 6.7, carbohydrate: 68.47}
