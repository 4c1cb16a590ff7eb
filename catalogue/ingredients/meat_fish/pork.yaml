name: {fr: porc, en: pork}
aliases: [échine de porc, épaule de porc, pork shoulder]
unit: g
contains: [meat, pork]
families: [red_meat]
substitutes: [chicken_thigh, veal, tofu]
nutrients: {source: usda-sr:10070, kcal: 236, protein: 17.18, fat: 17.99, carbohydrate: 0}
