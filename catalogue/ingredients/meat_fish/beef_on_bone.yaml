name: {fr: bœuf avec os, en: beef on the bone}
aliases: [jarret de bœuf, beef shin, plat de côtes, short ribs, beef shank, os à moelle, beef bones]
unit: g
sold: {by: weight, size: 250}
edible: 0.72
contains: [meat]
families: [beef, red_meat]
substitutes: [beef, lamb, mushroom]
nutrients: {source: usda-sr:23102, kcal: 196, protein: 19.17, fat: 13.26, carbohydrate: 0}
