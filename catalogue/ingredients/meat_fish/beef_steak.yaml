name: {fr: steak de bœuf, en: beef steak}
aliases: [bifteck, rumsteck, rump steak, steak]
unit: g
grams: {piece: 150, slice: 120}
contains: [meat]
families: [beef, red_meat]
substitutes: [veal, chicken_breast, mushroom]
nutrients: {source: usda-sr:13891, kcal: 166, protein: 22.06, fat: 7.93, carbohydrate: 0}
