name: {fr: porc, en: pork}
aliases: [échine de porc, épaule de porc, pork shoulder, viande de porc, côte de porc, pork chop, pork loin, pork tenderloin, rôti de porc, filet mignon de porc, لحم خنزير, لحم الخنزير]
unit: g
sold: {by: weight, size: 250}
contains: [meat, pork]
families: [red_meat]
substitutes: [chicken_thigh, veal, tofu]
nutrients: {source: usda-sr:10070, kcal: 236, protein: 17.18, fat: 17.99, carbohydrate: 0}
