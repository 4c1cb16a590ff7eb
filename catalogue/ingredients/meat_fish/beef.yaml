name: {fr: bœuf, en: beef}
aliases: [bœuf à braiser, stewing beef, paleron]
unit: g
contains: [meat]
families: [beef, red_meat]
substitutes: [boneless_lamb, goat, mushroom]
nutrients: {source: usda-sr:13954, kcal: 165, protein: 20.64, fat: 8.55, carbohydrate: 0}
