name: {fr: bœuf avec os, en: beef on the bone}
aliases: [jarret de bœuf, beef shin, plat de côtes]
unit: g
edible: 0.72
contains: [meat]
families: [beef, red_meat]
substitutes: [beef, oxtail, mushroom]
nutrients: {source: usda-sr:23102, kcal: 196, protein: 19.17, fat: 13.26, carbohydrate: 0}
