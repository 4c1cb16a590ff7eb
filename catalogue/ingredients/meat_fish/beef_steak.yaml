name: {fr: steak de bœuf, en: beef steak}
aliases: [bifteck, rumsteck, rump steak, steak, entrecôte, faux-filet, filet de bœuf, sirloin, sirloin steak, flank steak, beef fillet]
unit: g
grams: {piece: 150, slice: 120}
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, red_meat]
substitutes: [veal, boneless_lamb, mushroom]
nutrients: {source: usda-sr:13891, kcal: 166, protein: 22.06, fat: 7.93, carbohydrate: 0}
