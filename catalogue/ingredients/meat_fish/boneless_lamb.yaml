name: {fr: agneau désossé, en: boneless lamb}
aliases: [gigot désossé, diced lamb]
unit: g
contains: [meat]
families: [lamb, red_meat]
substitutes: [beef, veal, tinned_chickpeas]
nutrients: {source: usda-sr:17230, kcal: 209, protein: 18.47, fat: 14.42, carbohydrate: 0}
