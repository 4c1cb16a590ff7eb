name: {fr: bœuf haché, en: minced beef}
aliases: [viande hachée, beef mince, ground beef]
unit: g
contains: [meat]
families: [beef, red_meat, minced_meat]
substitutes: [minced_lamb, lentils]
nutrients: {source: usda-sr:23567, kcal: 215, protein: 18.59, fat: 15, carbohydrate: 0}
