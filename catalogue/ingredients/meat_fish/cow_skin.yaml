name: {fr: peau de bœuf, en: cow skin}
aliases: [ponmo, kpomo, wele, kanda, pomo]
unit: g
grams: {piece: 50}
contains: [meat]
families: [beef, red_meat, offal]
substitutes: [tripe, cow_foot, mushroom]
nutrients: {source: usda-sr:13341, kcal: 85, protein: 12.07, fat: 3.69, carbohydrate: 0, estimate: true}
