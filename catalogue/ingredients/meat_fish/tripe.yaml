name: {fr: tripes, en: tripe}
aliases: [gras-double, shaki, matumbo, mogodu, boyaux, intestins, intestines, panse]
unit: g
contains: [meat]
families: [beef, lamb, red_meat, offal]
substitutes: [beef, mushroom]
nutrients: {source: usda-sr:13341, kcal: 85, protein: 12.07, fat: 3.69, carbohydrate: 0}
