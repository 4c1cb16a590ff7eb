name: {fr: bœuf haché, en: minced beef}
aliases: [beef mince, ground beef, steak haché, lean ground beef, viande de bœuf hachée, kefta de bœuf]
unit: g
grams: {ml: 0.95}
sold: {by: weight, size: 250}
contains: [meat]
families: [beef, red_meat, minced_meat]
substitutes: [minced_lamb, lentils]
nutrients: {source: usda-sr:23567, kcal: 215, protein: 18.59, fat: 15, carbohydrate: 0}
