name: {fr: veau, en: veal}
aliases: [épaule de veau, veal shoulder, viande de veau, escalope de veau, لحم عجل, لحم العجل, بتلو]
unit: g
grams: {slice: 120}
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, red_meat]
substitutes: [boneless_lamb, beef_steak, mushroom]
nutrients: {source: usda-sr:17088, kcal: 144, protein: 19.35, fat: 6.77, carbohydrate: 0}
