name: {fr: cardamome, en: cardamom}
aliases: [iliki, elachi, korarima, cardamom pods, هيل, حبهان]
local_names: {KE: iliki, TZ: iliki}
unit: g
grams: {piece: 0.2, tsp: 2}
sold: {by: seasoning}
families: [cardamom]
substitutes: [cinnamon, allspice]
nutrients: {source: usda-sr:02006, kcal: 311, protein: 10.76, fat: 6.7, carbohydrate: 68.47}
