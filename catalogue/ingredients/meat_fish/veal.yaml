name: {fr: veau, en: veal}
aliases: [épaule de veau, veal shoulder]
unit: g
grams: {slice: 120}
contains: [meat]
families: [beef, red_meat]
substitutes: [beef, turkey, mushroom]
nutrients: {source: usda-sr:17088, kcal: 144, protein: 19.35, fat: 6.77, carbohydrate: 0}
